import type { Preferences } from '@audio-dating/contracts/preferences';
import { GENDERS } from '@audio-dating/contracts/profile';
import { type Entry, GenderIndex } from './genderIndex.ts';

export interface Candidate extends Preferences {
  /** Distinct comparison keys. */
  hobbyKeys: readonly string[];
}

/** The members of one gender. Kept apart from the others, they make a search for them half as long. */
interface Lane {
  /** Each member's position in the pool. */
  positions: number[];
  /** For each position in the pool, how many of this lane's members come before it. */
  ahead: Int32Array;
  index: GenderIndex;
}

function entriesOf(pool: readonly Candidate[]): Entry[] {
  const ids = new Map<string, number>();
  const idOf = (key: string): number => ids.get(key) ?? ids.set(key, ids.size).size - 1;
  return pool.map((preferences) => ({ preferences, hobbyIds: preferences.hobbyKeys.map(idOf) }));
}

/** Finds a member's best partner among those who are still free and have waited less long. */
export class PartnerSearch {
  /** The partner that the last `find` chose. */
  partner = -1;
  private readonly entries: Entry[];
  private readonly lanes: Lane[];
  private readonly laneOf: Lane[];

  constructor(pool: readonly Candidate[]) {
    this.entries = entriesOf(pool);
    const oldest = pool.reduce((most, { age, ageMax }) => Math.max(most, age, ageMax), 0);
    this.lanes = GENDERS.map((gender) => {
      const positions: number[] = [];
      const ahead = new Int32Array(pool.length + 1);
      pool.forEach((member, position) => {
        if (member.gender === gender) positions.push(position);
        ahead[position + 1] = positions.length;
      });
      const entries = positions.map((position) => this.entries[position]!);
      return { positions, ahead, index: new GenderIndex(entries, oldest) };
    });
    this.laneOf = pool.map(({ gender }) => this.lanes[GENDERS.indexOf(gender)]!);
  }

  isFree(position: number): boolean {
    const { index, ahead } = this.laneOf[position]!;
    return index.isFree(ahead[position]!);
  }

  /** Takes a free member, or gives back one who was taken. */
  toggle(position: number): void {
    const { index, ahead } = this.laneOf[position]!;
    index.toggle(ahead[position]!);
  }

  /** The most hobbies shared with any such partner, known to be at most `ceiling`; -1 if nobody fits. */
  find(position: number, ceiling: number): number {
    const entry = this.entries[position]!;
    let best = -1;
    for (const gender of entry.preferences.seeking) {
      const { index, ahead, positions } = this.lanes[GENDERS.indexOf(gender)]!;
      const shared = index.find(entry, ahead[position + 1]!, ceiling);
      if (shared < 0 || shared < best) continue;
      const partner = positions[index.found]!;
      if (shared > best || partner < this.partner) this.partner = partner;
      best = shared;
    }
    return best;
  }
}
