import { randomUUID } from 'node:crypto';

/** The `_id` of every model: a random UUID, which tells nothing about time or order. */
export const uuidField = { type: String, default: (): string => randomUUID() };

/** Two members in the order in which `userA` and `userB` are stored, so that a pair has one form. */
export function orderedPair(one: string, other: string): { userA: string; userB: string } {
  return one < other ? { userA: one, userB: other } : { userA: other, userB: one };
}

export function isDuplicateKey(error: unknown): boolean {
  return (error as { code?: unknown } | null)?.code === 11000;
}
