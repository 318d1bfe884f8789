import type { Context } from '../context.ts';

export function defineAccountJobs(ctx: Context): void {
  /* SEAM accounts */
}
