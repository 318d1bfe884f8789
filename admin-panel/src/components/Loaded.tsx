import type { ReactNode } from 'react';
import type { List } from '../api/staff.ts';
import { Button, Failure } from './controls.tsx';
import { CARD } from './layout.tsx';

interface LoadedProps<Data> {
  query: { data: Data | undefined; error: Error | null; refetch(): unknown };
  children(data: Data): ReactNode;
}

/** A query's loading and error states. What was loaded before stays on show beneath an error. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>): ReactNode {
  const { data, error } = query;
  return (
    <>
      {error && (
        <div className="flex flex-wrap items-center justify-center gap-3 p-4">
          <Failure error={error} />
          <Button onClick={() => query.refetch()}>Try again</Button>
        </div>
      )}
      {data === undefined && !error && (
        <p role="status" className="p-8 text-center text-neutral-600">
          Loading…
        </p>
      )}
      {data !== undefined && children(data)}
    </>
  );
}

export function LoadedList<Item>(props: {
  list: List<Item>;
  empty: string;
  children(items: Item[]): ReactNode;
}): ReactNode {
  const { list, empty, children } = props;
  return (
    <Loaded query={list}>
      {(items) => (
        <>
          {items.length ? (
            children(items)
          ) : (
            <p className={`${CARD} p-10 text-center text-neutral-600`}>{empty}</p>
          )}
          {list.hasNextPage && (
            <Button disabled={list.isFetchingNextPage} onClick={() => list.fetchNextPage()}>
              Show more
            </Button>
          )}
        </>
      )}
    </Loaded>
  );
}
