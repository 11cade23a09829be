import { useTranslation } from 'react-i18next';

import { LevelSymbol } from '@/components/levels';
import { Column, Divider, HeroCard, Row, Skeleton, Text } from '@/components/ui';
import type { Measurement } from '@/core/records';
import { usePeriodLevels } from '@/hooks/useIntervals';
import { getSpokenLevelName } from '@/i18n/spoken-levels';
import { formatPeriodRows, type PeriodRow } from '@/lib/assessment/period-table';

const SKELETON_HEIGHT = 180;

/** Renders nothing for a short measurement. The interval table reports a failed read. */
export function PeriodsCard({ measurement }: { measurement: Measurement }) {
  const { t } = useTranslation();
  const { data: periods, isLoading } = usePeriodLevels(measurement);
  if (isLoading) return <Skeleton height={SKELETON_HEIGHT} />;
  if (!periods) return null;

  return (
    <HeroCard>
      <Text role="heading" variant="label" color="textMuted">
        {t('assessment.periods.title')}
      </Text>
      {formatPeriodRows(periods).map((row) => (
        <PeriodLevelRow key={row.subscript} row={row} />
      ))}
      {periods.lden === undefined && (
        <Text variant="caption" color="textMuted">
          {t('assessment.periods.incomplete')}
        </Text>
      )}
    </HeroCard>
  );
}

function PeriodLevelRow({ row }: { row: PeriodRow }) {
  const { t } = useTranslation();
  const { subscript, name, level, evaluated, coverage, remark } = row;
  const isLden = subscript === 'den';
  const detail =
    evaluated && coverage ? t('assessment.periods.coverage', { evaluated, coverage }) : remark;
  const spokenLevel = t('levels.spoken.value', { name: getSpokenLevelName(subscript), level });
  const color = isLden ? 'accent' : 'text';

  return (
    <>
      {isLden && <Divider />}
      <Row accessible aria-label={[spokenLevel, name, detail].filter(Boolean).join('. ')} gap="md">
        <Column isFlexible>
          <Text variant="bodyStrong">{name}</Text>
          {detail ? (
            <Text variant="caption" color="textMuted">
              {detail}
            </Text>
          ) : null}
        </Column>
        <Row aria-hidden align="baseline">
          <LevelSymbol subscript={subscript} />
          <Text variant="metric" color={color}>
            {level}
          </Text>
        </Row>
      </Row>
    </>
  );
}
