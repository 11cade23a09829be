import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { MutationCache, type Query, QueryClient } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type ReactNode, useEffect, useState } from 'react';

import { watchLapse } from '@/lib/entitlement/watch-lapse';
import { RECORD_FORMAT_VERSION } from '@/lib/storage/record-codec';
import { QUERY_CACHE_KEY, type RecordType } from '@/lib/storage/record-store';

import { useDependencies } from './DependenciesProvider';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** The query is refetched after a write to any of these record types. */
      recordTypes?: RecordType[];
      /** Shown from the persister's snapshot at launch. For small lists only. */
      isPersisted?: boolean;
    };
    mutationMeta: {
      /** The screen shows the error itself, so onMutationError is not called. */
      hasInlineError?: boolean;
    };
  }
}

interface QueryProviderProps {
  onMutationError(error: Error): void;
  children: ReactNode;
}

function createQueryClient(onMutationError: (error: Error) => void): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      onError(error, _variables, _result, mutation) {
        if (!mutation.meta?.hasInlineError) onMutationError(error);
      },
    }),
  });
}

function shouldDehydrateQuery(query: Query): boolean {
  return query.meta?.isPersisted === true && query.state.status === 'success';
}

async function refetchRecordQueries(queryClient: QueryClient, recordType: RecordType) {
  const predicate = (query: Query) => query.meta?.recordTypes?.includes(recordType) === true;
  // Invalidation alone keeps a first fetch that started before the write.
  await queryClient.cancelQueries({ predicate });
  await queryClient.invalidateQueries({ predicate });
}

/** Queries read from the record store, which is the source of truth; the persister is a cache. */
export function QueryProvider({ onMutationError, children }: QueryProviderProps) {
  const dependencies = useDependencies();
  const { keyValueStore, records } = dependencies;
  const [queryClient] = useState(() => createQueryClient(onMutationError));
  const [persistOptions] = useState(() => ({
    persister: createAsyncStoragePersister({ storage: keyValueStore, key: QUERY_CACHE_KEY }),
    buster: String(RECORD_FORMAT_VERSION),
    dehydrateOptions: { shouldDehydrateQuery, shouldDehydrateMutation: () => false },
  }));

  useEffect(
    () => records.subscribe((recordType) => refetchRecordQueries(queryClient, recordType)),
    [records, queryClient],
  );
  useEffect(
    () => watchLapse(dependencies, () => refetchRecordQueries(queryClient, 'entitlement')),
    [dependencies, queryClient],
  );

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}
      onSuccess={() => void queryClient.invalidateQueries()}
    >
      {children}
    </PersistQueryClientProvider>
  );
}
