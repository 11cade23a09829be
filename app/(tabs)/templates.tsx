import { useTranslation } from 'react-i18next';

import { TabHeader } from '@/components/navigation/TabHeader';
import { TemplateList } from '@/components/templates/TemplateList';
import { QueryState, Screen } from '@/components/ui';
import { useTemplates } from '@/hooks/useTemplates';

export default function TemplatesRoute() {
  const { t } = useTranslation();
  return (
    <Screen width="wide" header={<TabHeader title={t('common.tabs.templates')} />}>
      <QueryState query={useTemplates()}>{(list) => <TemplateList list={list} />}</QueryState>
    </Screen>
  );
}
