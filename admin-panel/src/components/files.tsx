import type { ReactNode } from 'react';
import { useFileUrl } from '../api/staff.ts';
import { Caption } from './layout.tsx';

const FRESH_MS = 5000;

export function Picture({ mediaKey, label }: { mediaKey: string; label: string }): ReactNode {
  const { data, error } = useFileUrl(mediaKey);
  return (
    <div className="flex h-40 w-32 items-center justify-center overflow-hidden rounded-lg bg-neutral-100 text-center">
      {error && <Caption>{error.message}</Caption>}
      {data && (
        <a href={data.url} target="_blank" rel="noreferrer" className="size-full -outline-offset-2">
          <img src={data.url} alt={label} className="size-full object-contain" />
        </a>
      )}
    </div>
  );
}

export function Recording({ mediaKey, label }: { mediaKey: string; label: string }): ReactNode {
  const { data, error, dataUpdatedAt, refetch } = useFileUrl(mediaKey);
  if (error) return <Caption>{error.message}</Caption>;
  return (
    <audio
      controls
      preload="metadata"
      src={data?.url}
      aria-label={label}
      // An address expires while the page stays open. One that fails when new is not asked for again.
      onError={() => Date.now() - dataUpdatedAt > FRESH_MS && refetch()}
      className="h-10 w-72 max-w-full"
    />
  );
}
