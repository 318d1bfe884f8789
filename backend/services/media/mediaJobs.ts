import type { Context } from '../context.ts';

export function defineMediaJobs(ctx: Context): void {
  /* SEAM safety */
}
