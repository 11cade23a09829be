import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { TemplateEditor } from '@/components/templates/TemplateEditor';
import { QueryScreen } from '@/components/ui';
import { useTemplate } from '@/hooks/useTemplates';

export default function TemplateRoute() {
  const { t } = useTranslation();
  const { templateId } = useLocalSearchParams<{ templateId: string }>();

  return (
    <QueryScreen
      query={useTemplate(templateId)}
      title={t('templates.title')}
      notFoundTitle={t('templates.notFound')}
    >
      {(template) => <TemplateEditor key={template.id} template={template} />}
    </QueryScreen>
  );
}
