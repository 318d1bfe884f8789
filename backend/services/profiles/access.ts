import type { Context } from '../context.ts';

/** A block in force or a report from their date, in either direction. */
export async function keptApart(one: string, other: string): Promise<boolean> {
  throw new Error('SEAM profile');
}
/** The one rule of who may see whom: never when kept apart; else through an open Reveal, a match or Discover. */
export async function canSee(ctx: Context, viewerId: string, subjectId: string): Promise<boolean> {
  throw new Error('SEAM profile');
}
