import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LevelSymbol } from '@/components/levels';
import { Column, ListGroup, Row, Section, Text } from '@/components/ui';
import { getSpokenLevelName } from '@/i18n/spoken-levels';
import type { AssessedSource } from '@/lib/assessment/source-assessment';
import { getWorkingSteps, type WorkingStep } from '@/lib/assessment/source-working';
import { spacing } from '@/theme';

export function WorkingSection({ assessment }: { assessment: AssessedSource }) {
  const { t } = useTranslation();
  return (
    <Section title={t('assessment.source.working')} footnote={t('assessment.source.rounding')}>
      <ListGroup>
        {getWorkingSteps(assessment).map((step) => (
          <StepRow key={step.key} step={step} />
        ))}
      </ListGroup>
    </Section>
  );
}

function StepRow({ step }: { step: WorkingStep }) {
  const { t } = useTranslation();
  const { label, subscript, working, value, isResult } = step;
  const variant = isResult ? 'bodyStrong' : 'body';
  const name = subscript ? `${label}, ${getSpokenLevelName(subscript)}` : label;
  const spokenWorking = working
    .map((part) => (typeof part === 'string' ? part : t('assessment.source.spokenPower', part)))
    .join('');

  return (
    <Row
      accessible
      aria-label={`${t('levels.spoken.value', { name, level: value })}. ${spokenWorking}`}
      gap="md"
      style={styles.row}
    >
      <Column aria-hidden isFlexible>
        <Row gap="xs" align="baseline">
          <Text variant={variant}>{subscript ? `${label},` : label}</Text>
          {subscript && <LevelSymbol subscript={subscript} variant={variant} color="text" />}
        </Row>
        <View style={styles.working}>
          {working.map((part, index) => (
            <Text
              key={index}
              variant="caption"
              color="textMuted"
              style={typeof part !== 'string' && styles.exponent}
            >
              {typeof part === 'string' ? part : part.exponent}
            </Text>
          ))}
        </View>
      </Column>
      <Text variant={isResult ? 'rowTitle' : 'body'} color={isResult ? 'accent' : 'text'}>
        {`${value} ${t('levels.decibelSymbol')}`}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10 },
  working: { flexDirection: 'row', flexWrap: 'wrap', paddingTop: spacing.xxs },
  exponent: { fontSize: 10, top: -4 },
});
