import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Gauge from 'lucide-react-native/icons/gauge';
import User from 'lucide-react-native/icons/user';
import Wind from 'lucide-react-native/icons/wind';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { openCalibration } from '@/components/calibration/open-calibration';
import { type IconComponent, ListGroup, ListRow, Section, Text } from '@/components/ui';
import { MAX_DRIFT_DB } from '@/core/calibration/tolerances';
import type { Measurement, UnitSystem } from '@/core/records';
import { formatQuantity } from '@/core/units';
import { type Concern, type ConcernKind, MAX_WIND_SPEED_MPS } from '@/lib/export/readiness';
import type { Tone } from '@/theme';

import { ConcernSheet } from './ConcernSheet';

const APPEARANCES: Record<ConcernKind, { icon: IconComponent; tone: Tone }> = {
  drift: { icon: Gauge, tone: 'danger' },
  overload: { icon: CircleAlert, tone: 'danger' },
  postCalibrationDue: { icon: Gauge, tone: 'warning' },
  postCalibrationMissed: { icon: Gauge, tone: 'warning' },
  wind: { icon: Wind, tone: 'warning' },
  operator: { icon: User, tone: 'neutral' },
  weather: { icon: CloudSun, tone: 'neutral' },
};

function openRemedy(kind: ConcernKind, { id }: Measurement): void {
  if (kind === 'postCalibrationDue') openCalibration({ measurementId: id });
  // Export may have been opened from this Results screen, so push keeps the way back.
  else if (kind === 'drift') router.push(`/measurements/${id}`);
  else router.navigate(`/measurements/${id}/edit`);
}

interface ReadinessListProps {
  concerns: readonly Concern[];
  units: UnitSystem;
}

/** Lists what a reviewer would question, each with a link to where it is dealt with. */
export function ReadinessList({ concerns, units }: ReadinessListProps) {
  const { t } = useTranslation();
  const [openConcern, setOpenConcern] = useState<Concern>();

  const getTitle = ({ kind }: Concern) =>
    t(`exporting.readiness.concerns.${kind}.title`, {
      driftLimit: MAX_DRIFT_DB,
      windLimit: formatQuantity(MAX_WIND_SPEED_MPS, 'speed', units),
    });

  function renderConcern(concern: Concern) {
    const { kind, measurements: affected } = concern;
    const count = affected.length;
    const action = t(`exporting.readiness.concerns.${kind}.action`);
    // One calibrator check covers every measurement that is still waiting for it.
    const hasOneRemedy = count === 1 || kind === 'postCalibrationDue';
    return (
      <ListRow
        key={kind}
        {...APPEARANCES[kind]}
        title={getTitle(concern)}
        subtitle={
          count === 1 ? affected[0].name : t('exporting.readiness.measurementCount', { count })
        }
        trailing={
          <Text variant="bodyStrong" color="accent">
            {action}
          </Text>
        }
        accessibilityHint={action}
        onPress={() =>
          hasOneRemedy ? openRemedy(kind, affected[count - 1]) : setOpenConcern(concern)
        }
      />
    );
  }

  return (
    <Section
      title={t('exporting.readiness.title')}
      footnote={concerns.length > 0 ? t('exporting.readiness.footnote') : undefined}
    >
      <ListGroup>
        {concerns.map(renderConcern)}
        {concerns.length === 0 && (
          <ListRow
            icon={CircleCheck}
            tone="success"
            title={t('exporting.readiness.ready')}
            subtitle={t('exporting.readiness.readyDetail')}
          />
        )}
      </ListGroup>
      {openConcern && (
        <ConcernSheet
          title={getTitle(openConcern)}
          concern={openConcern}
          onSelect={(measurement) => {
            setOpenConcern(undefined);
            openRemedy(openConcern.kind, measurement);
          }}
          onClose={() => setOpenConcern(undefined)}
        />
      )}
    </Section>
  );
}
