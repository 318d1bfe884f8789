import type { ReactNode } from 'react';

export function Page(props: { title: string; hint?: ReactNode; children: ReactNode }): ReactNode {
  return (
    <div className="mx-auto max-w-6xl space-y-5 p-4 md:p-8">
      <header className="space-y-1">
        <h1 className="text-2xl font-bold">{props.title}</h1>
        {props.hint && <div className="text-neutral-600">{props.hint}</div>}
      </header>
      {props.children}
    </div>
  );
}

export const CARD = 'rounded-xl border border-neutral-200 bg-white';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <section className={`${CARD} min-w-0 space-y-4 p-5`}>
      <h2 className="text-base font-bold">{title}</h2>
      {children}
    </section>
  );
}

export function Caption({ children }: { children: ReactNode }): ReactNode {
  return <p className="text-xs text-neutral-600">{children}</p>;
}

/** A member's own words, in whichever direction their script runs. */
export function Words({ children }: { children: ReactNode }): ReactNode {
  return (
    <p dir="auto" className="wrap-anywhere whitespace-pre-wrap">
      {children}
    </p>
  );
}
