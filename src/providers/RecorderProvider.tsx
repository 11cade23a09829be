import { createContext, type ReactNode, use, useEffect, useState } from 'react';

import { Recorder } from '@/lib/recording/recorder';

import { useDependencies } from './DependenciesProvider';

const RecorderContext = createContext<Recorder | undefined>(undefined);

interface RecorderProviderProps {
  onError(error: unknown): void;
  children: ReactNode;
}

export function RecorderProvider({ onError, children }: RecorderProviderProps) {
  const dependencies = useDependencies();
  const [recorder] = useState(() => new Recorder(dependencies, onError));

  useEffect(() => void recorder.recover(), [recorder]);

  return <RecorderContext value={recorder}>{children}</RecorderContext>;
}

/** The recorder's commands. Does not subscribe to its state. */
export function useRecorder(): Recorder {
  const recorder = use(RecorderContext);
  if (!recorder) throw new Error('useRecorder requires a RecorderProvider ancestor');
  return recorder;
}
