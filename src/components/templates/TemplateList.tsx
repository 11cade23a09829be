import partition from 'lodash/partition';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { UnreadableNotice } from '@/components/projects/UnreadableNotice';
import { Button, Card, Column, Section, SplitView, Text } from '@/components/ui';
import type { ReportTemplate } from '@/core/records';
import { useDuplicateTemplate, useTemplateGate } from '@/hooks/useTemplates';
import type { RecordList } from '@/lib/storage/record-collection';
import { FULL_TEMPLATE } from '@/lib/templates/built-in-templates';

import { TemplateCard } from './TemplateCard';

function FirstTemplateCard() {
  const { t } = useTranslation();
  const { isLocked } = useTemplateGate();
  const duplicateTemplate = useDuplicateTemplate();
  return (
    <Card>
      <Column gap="xs">
        <Text variant="rowTitle">{t('templates.empty.title')}</Text>
        <Text color="textMuted">{t('templates.empty.message')}</Text>
      </Column>
      <Button
        icon={Plus}
        label={t('templates.empty.action')}
        isLocked={isLocked}
        onPress={() => duplicateTemplate(FULL_TEMPLATE)}
      />
    </Card>
  );
}

export function TemplateList({ list }: { list: RecordList<ReportTemplate> }) {
  const { t } = useTranslation();
  const [builtIn, custom] = partition(list.records, 'builtIn');
  const renderCard = (template: ReportTemplate) => (
    <TemplateCard key={template.id} template={template} />
  );

  return (
    <>
      <UnreadableNotice count={list.unreadableIds.length} />
      <SplitView
        start={<Section title={t('templates.builtIn')}>{builtIn.map(renderCard)}</Section>}
        end={
          <Section title={t('templates.custom')}>
            {custom.length > 0 ? custom.map(renderCard) : <FirstTemplateCard />}
          </Section>
        }
      />
    </>
  );
}
