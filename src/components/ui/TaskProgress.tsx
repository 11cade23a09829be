import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Column, Row } from './Layout';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

interface TaskProgressProps {
  label: string;
  fraction: number;
  onCancel(): void;
}

/** Replaces a footer's buttons while a long task runs. */
export function TaskProgress({ label, fraction, onCancel }: TaskProgressProps) {
  const { t } = useTranslation();
  // Cancel takes the left side, so that a double tap on the primary button does not land on it.
  return (
    <Row gap="lg">
      <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
      <Column isFlexible gap="sm">
        <Text variant="bodyStrong" aria-live="polite">
          {label}
        </Text>
        <ProgressBar fraction={fraction} label={label} height={6} />
      </Column>
    </Row>
  );
}
