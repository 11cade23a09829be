import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LevelSymbol } from '@/components/levels';
import { Row, Text } from '@/components/ui';
import { formatLevel } from '@/core/format/numbers';
import { getSpokenLevel } from '@/i18n/spoken-levels';

interface LaeqPreviewProps {
  laeq: number | undefined;
  /** Shown struck through; undefined without exclusions. */
  laeqBeforeExclusions: number | undefined;
}

export function LaeqPreview({ laeq, laeqBeforeExclusions }: LaeqPreviewProps) {
  const { t } = useTranslation();
  return (
    <Row accessible aria-label={getSpokenLevel('Aeq', laeq)} align="baseline">
      <LevelSymbol subscript="Aeq" variant="bodyStrong" />
      {laeqBeforeExclusions !== undefined && (
        <Text color="textMuted" style={styles.replaced}>
          {formatLevel(laeqBeforeExclusions)}
        </Text>
      )}
      <Text variant="rowTitle">
        {formatLevel(laeq)} {t('levels.decibelSymbol')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ replaced: { textDecorationLine: 'line-through' } });
