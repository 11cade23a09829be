import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LevelSymbol } from '@/components/levels';
import { Row, Text } from '@/components/ui';
import { formatLevel } from '@/core/format/numbers';
import type { Measurement, Results } from '@/core/records';
import { getSpokenLevel } from '@/i18n/spoken-levels';

interface LaeqPreviewProps {
  measurement: Measurement;
  /** Undefined until the preview is ready, during which the saved results are shown. */
  preview: Pick<Results, 'laeq' | 'isLowerBound'> | undefined;
  hasRanges: boolean;
}

/** The LAeq that saving gives, beside the LAeq without exclusions, struck through. */
export function LaeqPreview({ measurement, preview, hasRanges }: LaeqPreviewProps) {
  const { t } = useTranslation();
  const { results, overloadCount } = measurement;
  const { laeq, isLowerBound } = preview ?? results ?? {};
  return (
    <Row
      accessible
      aria-label={getSpokenLevel('Aeq', laeq, isLowerBound)}
      align="baseline"
      isWrapping
    >
      <LevelSymbol subscript="Aeq" variant="bodyStrong" />
      {hasRanges && (
        <Text color="textMuted" style={styles.replaced}>
          {formatLevel(results?.laeqBeforeExclusions, overloadCount > 0)}
        </Text>
      )}
      <Text variant="rowTitle">
        {formatLevel(laeq, isLowerBound)} {t('levels.decibelSymbol')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ replaced: { textDecorationLine: 'line-through' } });
