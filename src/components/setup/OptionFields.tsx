import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormDecimalField, ListGroup, ListRow, SegmentedControl } from '@/components/ui';
import { formatDuration } from '@/core/format/durations';
import { usePremiumGate } from '@/hooks/usePremiumGate';
import { START_DELAYS_S } from '@/lib/recording/setup-form';

import type { SetupFieldsProps } from './setup-control';

export function OptionFields({ control }: SetupFieldsProps) {
  const { t } = useTranslation();
  const { isAllowed, runGated } = usePremiumGate();
  const { field: delay } = useController({ control, name: 'startDelayS' });

  return (
    <>
      <SegmentedControl
        label={t('setup.options.delay')}
        hint={t('setup.options.delayHint')}
        options={START_DELAYS_S.map((delayS) => ({
          value: delayS,
          label: delayS === 0 ? t('setup.options.none') : formatDuration(delayS),
        }))}
        value={delay.value}
        onChange={delay.onChange}
      />
      {isAllowed({ type: 'editAssessment' }) ? (
        <FormDecimalField
          control={control}
          name="limitDb"
          label={t('setup.options.limit')}
          hint={t('setup.options.limitHint')}
          unit={t('levels.decibelSymbol')}
        />
      ) : (
        <ListGroup>
          <ListRow
            title={t('setup.options.limit')}
            subtitle={t('setup.options.limitHint')}
            isLocked
            onPress={() => runGated({ type: 'editAssessment' }, () => undefined)}
          />
        </ListGroup>
      )}
    </>
  );
}
