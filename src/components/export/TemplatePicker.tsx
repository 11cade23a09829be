import { useTranslation } from 'react-i18next';

import { ChoiceRow, ListGroup, Section, SegmentedControl } from '@/components/ui';
import type { IntervalLengthMin } from '@/core/assessment';
import type { ReportTemplate } from '@/core/records';
import { usePremiumGate } from '@/hooks/usePremiumGate';
import type { ReportRequest } from '@/lib/report/build-report';
import { describeTemplate, getEnabledSectionKeys } from '@/lib/templates/built-in-templates';

import { INTERVAL_LENGTH_OPTIONS } from './interval-length-options';

interface TemplatePickerProps {
  templates: readonly ReportTemplate[];
  request: ReportRequest;
  onSelect(templateId: string): void;
  onIntervalLengthChange(lengthMin: IntervalLengthMin | undefined): void;
}

export function TemplatePicker({
  templates,
  request,
  onSelect,
  onIntervalLengthChange,
}: TemplatePickerProps) {
  const { t } = useTranslation();
  const { isAllowed } = usePremiumGate();
  const hasAppFooter = !isAllowed({ type: 'omitAppFooter' });

  return (
    <>
      <Section
        title={t('exporting.templates.title')}
        footnote={hasAppFooter ? t('exporting.templates.appFooter') : undefined}
      >
        <ListGroup>
          {templates.map((template) => (
            <ChoiceRow
              key={template.id}
              role="radio"
              title={template.name}
              subtitle={describeTemplate(template)}
              isChecked={template.id === request.template.id}
              isLocked={!isAllowed({ type: 'useTemplate', templateId: template.id })}
              onPress={() => onSelect(template.id)}
            />
          ))}
        </ListGroup>
      </Section>
      {getEnabledSectionKeys(request.template).includes('intervals') && (
        <Section title={t('exporting.templates.intervalLength')}>
          <SegmentedControl<IntervalLengthMin | 'automatic'>
            label={t('exporting.templates.intervalLength')}
            isLabelHidden
            options={[
              { value: 'automatic', label: t('exporting.templates.automatic') },
              ...INTERVAL_LENGTH_OPTIONS,
            ]}
            value={request.intervalLengthMin ?? 'automatic'}
            onChange={(value) => onIntervalLengthChange(value === 'automatic' ? undefined : value)}
          />
        </Section>
      )}
    </>
  );
}
