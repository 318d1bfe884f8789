import type { Preferences } from '@audio-dating/contracts/preferences';
import { type Gender, GENDERS } from '@audio-dating/contracts/profile';

export interface Entry {
  preferences: Preferences;
  /** Distinct, and numbered from zero across the whole pool. */
  hobbyIds: number[];
}

/** One bit for each member, so that one machine word tests 32 possible partners. */
type Bits = Int32Array;

function setBit(bits: Bits, place: number): void {
  bits[place >>> 5]! |= 1 << place;
}

/** The waiting members of one gender as bitsets. A member's place is their rank by waiting among these. */
export class GenderIndex {
  /** The place that the last successful `find` chose. */
  found = -1;
  private readonly words: number;
  private readonly free: Bits;
  private readonly seeking: Record<Gender, Bits>;
  private readonly byHobby: (Bits | undefined)[] = [];
  /** Each is indexed by a number of years. */
  private readonly ageAtLeast: Bits[];
  private readonly ageAtMost: Bits[];
  private readonly minimumAtMost: Bits[];
  private readonly maximumAtLeast: Bits[];

  constructor(
    private readonly entries: readonly Entry[],
    oldest: number,
  ) {
    this.words = (entries.length + 31) >>> 5;
    this.free = this.nobody().fill(-1);
    this.seeking = Object.fromEntries(GENDERS.map((gender) => [gender, this.nobody()])) as Record<
      Gender,
      Bits
    >;
    this.ageAtLeast = this.byYears('age', oldest, 'atLeast');
    this.ageAtMost = this.byYears('age', oldest, 'atMost');
    this.minimumAtMost = this.byYears('ageMin', oldest, 'atMost');
    this.maximumAtLeast = this.byYears('ageMax', oldest, 'atLeast');
    entries.forEach(({ preferences, hobbyIds }, place) => {
      for (const gender of preferences.seeking) setBit(this.seeking[gender], place);
      for (const id of hobbyIds) setBit((this.byHobby[id] ??= this.nobody()), place);
    });
  }

  isFree(place: number): boolean {
    return (this.free[place >>> 5]! & (1 << place)) !== 0;
  }

  toggle(place: number): void {
    this.free[place >>> 5]! ^= 1 << place;
  }

  /** The most hobbies, up to `ceiling`, that a free member from place `from` on shares with this one; -1 if none fits. */
  find({ preferences: member, hobbyIds }: Entry, from: number, ceiling: number): number {
    const seeksThem = this.seeking[member.gender];
    const oldEnough = this.ageAtLeast[member.ageMin]!;
    const youngEnough = this.ageAtMost[member.ageMax]!;
    const notTooYoungFor = this.minimumAtMost[member.age]!;
    const notTooOldFor = this.maximumAtLeast[member.age]!;
    const hobbies: Bits[] = [];
    for (const id of hobbyIds) if (this.byHobby[id]) hobbies.push(this.byHobby[id]);
    const { free, words } = this;

    let best = -1;
    let later = -1 << from;
    for (let word = from >>> 5; word < words && best < ceiling; word++, later = -1) {
      let fits = later & free[word]! & seeksThem[word]! & oldEnough[word]! & youngEnough[word]!;
      fits &= notTooYoungFor[word]! & notTooOldFor[word]!;
      if (fits === 0) continue;
      // 32 four-bit counters of shared hobbies, held one binary digit to a variable.
      let ones = 0;
      let twos = 0;
      let fours = 0;
      let eights = 0;
      for (let hobby = 0; hobby < hobbies.length; hobby++) {
        const add = hobbies[hobby]![word]!;
        const carry = ones & add;
        ones ^= add;
        eights |= fours & twos & carry;
        fours ^= twos & carry;
        twos ^= carry;
      }
      while (best < ceiling) {
        // Subtracts one more than the best from all counters at once. Those that must borrow are no better.
        const wanted = best + 1;
        let borrow = wanted & 1 ? ~ones : 0;
        borrow = wanted & 2 ? borrow | ~twos : borrow & ~twos;
        borrow = wanted & 4 ? borrow | ~fours : borrow & ~fours;
        borrow = wanted & 8 ? borrow | ~eights : borrow & ~eights;
        fits &= ~borrow;
        if (fits === 0) break;
        best = wanted;
        this.found = word * 32 + 31 - Math.clz32(fits & -fits);
      }
    }
    return best;
  }

  private nobody(): Bits {
    return new Int32Array(this.words);
  }

  private byYears(field: 'age' | 'ageMin' | 'ageMax', oldest: number, bound: 'atLeast' | 'atMost'): Bits[] {
    const sets = Array.from({ length: oldest + 1 }, () => this.nobody());
    this.entries.forEach(({ preferences }, place) => setBit(sets[preferences[field]]!, place));
    const order = bound === 'atMost' ? sets : sets.toReversed();
    for (let at = 1; at < order.length; at++) {
      for (let word = 0; word < this.words; word++) order[at]![word]! |= order[at - 1]![word]!;
    }
    return sets;
  }
}
