import type { Preferences } from '@audio-dating/contracts/preferences';
import { GENDERS } from '@audio-dating/contracts/profile';

export interface Candidate extends Preferences {
  /** Distinct comparison keys. */
  hobbyKeys: readonly string[];
}

/** One bit for each member of the pool, so that one machine word tests 32 possible partners. */
type Bits = Int32Array;

function setBit(bits: Bits, index: number): void {
  bits[index >>> 5]! |= 1 << index;
}

/** Finds a member's best partner among those who are still free and have waited less long. */
export class PartnerSearch {
  /** The partner that the last `find` chose. */
  partner = -1;
  private readonly words: number;
  private readonly free: Bits;
  private readonly hobbies: Bits[][];
  private readonly genderFits: Bits[] = [];
  /** Each is indexed by a number of years. */
  private readonly ageAtLeast: Bits[];
  private readonly ageAtMost: Bits[];
  private readonly minimumAtMost: Bits[];
  private readonly maximumAtLeast: Bits[];

  constructor(private readonly pool: readonly Candidate[]) {
    this.words = (pool.length + 31) >>> 5;
    this.free = new Int32Array(this.words).fill(-1);
    const oldest = pool.reduce((most, { age, ageMax }) => Math.max(most, age, ageMax), 0);
    this.ageAtLeast = this.byYears('age', oldest, 'atLeast');
    this.ageAtMost = this.byYears('age', oldest, 'atMost');
    this.minimumAtMost = this.byYears('ageMin', oldest, 'atMost');
    this.maximumAtLeast = this.byYears('ageMax', oldest, 'atLeast');

    const byHobby = new Map<string, Bits>();
    this.hobbies = pool.map(({ hobbyKeys }, index) =>
      hobbyKeys.map((key) => {
        let bits = byHobby.get(key);
        if (!bits) byHobby.set(key, (bits = new Int32Array(this.words)));
        setBit(bits, index);
        return bits;
      }),
    );
  }

  isFree(index: number): boolean {
    return (this.free[index >>> 5]! & (1 << index)) !== 0;
  }

  /** Takes a free member, or gives back one who was taken. */
  toggle(index: number): void {
    this.free[index >>> 5]! ^= 1 << index;
  }

  /** The most hobbies shared with any such partner, known to be at most `ceiling`; -1 if nobody fits. */
  find(index: number, ceiling: number): number {
    const member = this.pool[index]!;
    const genders = this.whoseGendersFit(member);
    const oldEnough = this.ageAtLeast[member.ageMin]!;
    const youngEnough = this.ageAtMost[member.ageMax]!;
    const notTooYoungFor = this.minimumAtMost[member.age]!;
    const notTooOldFor = this.maximumAtLeast[member.age]!;
    const hobbies = this.hobbies[index]!;
    const { free, words } = this;

    let best = -1;
    let later = -2 << index;
    for (let word = index >>> 5; word < words && best < ceiling; word++, later = -1) {
      let fits = later & free[word]! & genders[word]! & oldEnough[word]! & youngEnough[word]!;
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
      // From the highest digit down, keep those who have it, if anyone does.
      fits = fits & eights || fits;
      fits = fits & fours || fits;
      fits = fits & twos || fits;
      fits = fits & ones || fits;
      const shared = (fits & eights && 8) | (fits & fours && 4) | (fits & twos && 2) | (fits & ones && 1);
      if (shared > best) {
        best = shared;
        this.partner = word * 32 + 31 - Math.clz32(fits & -fits);
      }
    }
    return best;
  }

  private whoseGendersFit({ gender, seeking }: Candidate): Bits {
    let kind = GENDERS.indexOf(gender) << GENDERS.length;
    for (const sought of seeking) kind |= 1 << GENDERS.indexOf(sought);
    let bits = this.genderFits[kind];
    if (!bits) {
      bits = this.genderFits[kind] = new Int32Array(this.words);
      for (let index = 0; index < this.pool.length; index++) {
        const other = this.pool[index]!;
        if (seeking.includes(other.gender) && other.seeking.includes(gender)) setBit(bits, index);
      }
    }
    return bits;
  }

  private byYears(field: 'age' | 'ageMin' | 'ageMax', oldest: number, bound: 'atLeast' | 'atMost'): Bits[] {
    const sets = Array.from({ length: oldest + 1 }, () => new Int32Array(this.words));
    this.pool.forEach((member, index) => setBit(sets[member[field]]!, index));
    const order = bound === 'atMost' ? sets : sets.toReversed();
    for (let at = 1; at < order.length; at++) {
      for (let word = 0; word < this.words; word++) order[at]![word]! |= order[at - 1]![word]!;
    }
    return sets;
  }
}
