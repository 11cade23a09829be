import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SampleHistoryState } from '@/components/charts/SampleHistoryState';
import { Section } from '@/components/ui';
import { centerWindow, getWindowLengthS, type TimeWindow } from '@/core/charts/time-window';
import type { ExcludedRange, Measurement } from '@/core/records';
import { useChartViewport } from '@/hooks/useChartViewport';
import { usePremiumGate } from '@/hooks/usePremiumGate';

import { type RangeSelection, setRangeAt } from './exclusion-tool';
import { EXCLUSION_ACTION, ExclusionChart } from './ExclusionChart';
import { RangeList } from './RangeList';
import { RangeSheet } from './RangeSheet';

interface ExclusionsSectionProps {
  measurement: Measurement;
  ranges: readonly ExcludedRange[];
  onChange(ranges: readonly ExcludedRange[]): void;
}

/** The times that a new range starts with: the middle fifth of what the chart shows. */
function suggestRange(window: TimeWindow): ExcludedRange {
  const marginS = getWindowLengthS(window) * 0.4;
  return {
    fromS: Math.floor(window.fromS + marginS),
    toS: Math.min(Math.ceil(window.toS - marginS), window.toS),
  };
}

export function ExclusionsSection({ measurement, ranges, onChange }: ExclusionsSectionProps) {
  const { t } = useTranslation();
  const { isAllowed, runGated } = usePremiumGate();
  const viewport = useChartViewport(measurement.spanS);
  const [selectedIndex, setSelectedIndex] = useState<number | undefined>(0);
  const [openIndex, setOpenIndex] = useState<number>();
  const hasSelection = selectedIndex !== undefined && selectedIndex < ranges.length;
  const getOtherRanges = (index: number) => ranges.filter((_, other) => other !== index);

  function changeSelection(selection: RangeSelection) {
    setSelectedIndex(selection.selectedIndex);
    onChange(selection.ranges);
  }

  function openRange(index: number) {
    setSelectedIndex(index);
    setOpenIndex(index);
  }

  function submitRange(index: number, range: ExcludedRange) {
    changeSelection({ ranges: setRangeAt(ranges, index, range), selectedIndex: index });
    viewport.setWindow(centerWindow(viewport.window, range.fromS, measurement.spanS));
    setOpenIndex(undefined);
  }

  return (
    <Section title={t('edit.ranges.title')}>
      <SampleHistoryState measurement={measurement}>
        {(sampleHistory) => (
          <>
            <ExclusionChart
              measurement={measurement}
              sampleHistory={sampleHistory}
              viewport={viewport}
              selection={{ ranges, selectedIndex: hasSelection ? selectedIndex : undefined }}
              onChange={changeSelection}
            />
            <RangeList
              ranges={ranges}
              isLocked={!isAllowed(EXCLUSION_ACTION)}
              onOpen={(index) => runGated(EXCLUSION_ACTION, () => openRange(index))}
              onRemove={(index) =>
                changeSelection({ ranges: getOtherRanges(index), selectedIndex: undefined })
              }
            />
          </>
        )}
      </SampleHistoryState>
      {openIndex !== undefined && (
        <RangeSheet
          title={t(`edit.rangeSheet.${openIndex < ranges.length ? 'editTitle' : 'addTitle'}`)}
          measurement={measurement}
          range={ranges[openIndex] ?? suggestRange(viewport.window)}
          otherRanges={getOtherRanges(openIndex)}
          onSubmit={(range) => submitRange(openIndex, range)}
          onClose={() => setOpenIndex(undefined)}
        />
      )}
    </Section>
  );
}
