import MicOff from 'lucide-react-native/icons/mic-off';
import { useTranslation } from 'react-i18next';

import { EmptyState, ListGroup } from '@/components/ui';
import type { MicrophoneConnection } from '@/hooks/useConnectedMicrophone';

import { UnitChoiceRows } from './UnitChoiceRows';

/** Asks for a microphone, or for which unit it is. Renders nothing when there is exactly one. */
export function InputPrompt({ connection }: { connection: MicrophoneConnection }) {
  const { t } = useTranslation();
  const unitCount = connection.units.length;
  if (unitCount === 1) return null;
  return unitCount === 0 ? (
    <EmptyState
      icon={MicOff}
      tone="neutral"
      title={t('devices.noInput.title')}
      message={t('devices.noInput.message')}
    />
  ) : (
    <ListGroup>
      <UnitChoiceRows connection={connection} />
    </ListGroup>
  );
}
