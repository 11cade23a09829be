import memoize from 'lodash/memoize';
import { createContext, type ReactNode, use, useEffect } from 'react';

import type { Dependencies } from '@/lib/dependencies';
import { Recorder } from '@/lib/recording/recorder';
import { showErrorToast } from '@/lib/toast';

import { useDependencies } from './DependenciesProvider';

const RecorderContext = createContext<Recorder | undefined>(undefined);

// A capture continues when Android recreates the activity and remounts the React tree. A second
// Recorder would end its measurement as killed and could never release the input.
const getRecorder = memoize(
  (dependencies: Dependencies) => new Recorder(dependencies, showErrorToast),
);

export function RecorderProvider({ children }: { children: ReactNode }) {
  const recorder = getRecorder(useDependencies());

  useEffect(() => void recorder.recover(), [recorder]);

  return <RecorderContext value={recorder}>{children}</RecorderContext>;
}

/** The recorder's commands. Does not subscribe to its state. */
export function useRecorder(): Recorder {
  const recorder = use(RecorderContext);
  if (!recorder) throw new Error('useRecorder requires a RecorderProvider ancestor');
  return recorder;
}
