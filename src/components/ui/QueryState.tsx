import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ErrorState, NotFoundState } from './EmptyState';
import { NavBar } from './NavBar';
import { Screen } from './Screen';
import { SkeletonCards } from './Skeleton';

interface QueryStateProps<Data> {
  query: UseQueryResult<Data>;
  /** Replaces the default skeleton. */
  skeleton?: ReactNode;
  /** The heading shown when the query's data is null. */
  notFoundTitle?: string;
  children(data: NonNullable<Data>): ReactNode;
}

/** Renders children with the query's data, or its loading, error or not-found state. */
export function QueryState<Data>({
  query,
  skeleton = <SkeletonCards />,
  notFoundTitle,
  children,
}: QueryStateProps<Data>) {
  if (query.isError) return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  if (query.data === undefined) return skeleton;
  if (query.data === null) return <NotFoundState title={notFoundTitle} />;
  return children(query.data);
}

interface QueryScreenProps<Data> extends QueryStateProps<Data> {
  /** The NavBar title until the data is there. */
  title?: string;
  /** Replaces that NavBar. */
  header?: ReactNode;
}

/** QueryState for a whole route: children render their own Screen. */
export function QueryScreen<Data>({ title, header, ...props }: QueryScreenProps<Data>) {
  const { data } = props.query;
  // Data outlives a failed refetch, so that an open form keeps its input.
  if (data !== undefined && data !== null) return props.children(data);
  return (
    <Screen header={header ?? <NavBar title={title} />}>
      <QueryState {...props} />
    </Screen>
  );
}
