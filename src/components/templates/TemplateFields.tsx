import noop from 'lodash/noop';
import Lock from 'lucide-react-native/icons/lock';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, FormTextField, Notice, Section } from '@/components/ui';
import type { ReportTemplate } from '@/core/records';
import type { TemplateFormControl } from '@/hooks/useTemplateForm';
import { useTemplateGate } from '@/hooks/useTemplates';

import { LetterheadFields } from './LetterheadFields';
import { SectionList } from './SectionList';

interface TemplateFieldsProps {
  template: ReportTemplate;
  control: TemplateFormControl;
}

export function TemplateFields({ template, control }: TemplateFieldsProps) {
  const { t } = useTranslation();
  const { isLocked, runGated } = useTemplateGate();
  const { field: sections, fieldState } = useController({ control, name: 'sections' });
  const isEditable = !template.builtIn && !isLocked;

  return (
    <>
      {template.builtIn && <Notice tone="neutral" message={t('templates.readOnly.builtIn')} />}
      {!template.builtIn && isLocked && (
        <Notice
          tone="accent"
          icon={Lock}
          message={t('templates.readOnly.locked')}
          action={{ label: t('templates.readOnly.unlock'), onPress: () => runGated(noop) }}
        />
      )}
      {!template.builtIn && (
        <Card>
          <FormTextField
            control={control}
            name="name"
            label={t('templates.name')}
            editable={isEditable}
            returnKeyType="done"
          />
          <LetterheadFields templateId={template.id} control={control} isEditable={isEditable} />
        </Card>
      )}
      <Section
        title={t(isEditable ? 'templates.sections.editableTitle' : 'templates.sections.title')}
        footnote={t('templates.sections.footnote')}
      >
        <SectionList
          sections={sections.value}
          isEditable={isEditable}
          onChange={sections.onChange}
        />
        {fieldState.error && <Notice tone="danger" message={t('templates.sections.required')} />}
      </Section>
    </>
  );
}
