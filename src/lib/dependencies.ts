import type { Services } from '@/services';

import { createRecordStore, type RecordStore } from './storage/record-store';

/** The first argument of every use case. A use case picks the members that it needs. */
export interface Dependencies extends Services {
  records: RecordStore;
}

export function createDependencies(services: Services): Dependencies {
  return { ...services, records: createRecordStore(services.keyValueStore) };
}
