import { distance } from 'fastest-levenshtein';
import { fold, foldWords } from './fold.ts';

/** Shorter words have too many neighbours for a typo to be told from another word. */
const SHORTEST_WITH_TYPO = 4;

/** How well a text answers a search. Lower is better. */
export const FIT = { same: 0, start: 1, words: 2, typo: 3, none: Infinity } as const;

/** One letter wrong, missing or extra, or two neighbours swapped. */
function oneSlipApart(typed: string, meant: string): boolean {
  if (distance(typed, meant) <= 1) return true;
  const at = typed.split('').findIndex((letter, index) => letter !== meant[index]);
  return typed.slice(0, at) + typed.charAt(at + 1) + typed.charAt(at) + typed.slice(at + 2) === meant;
}

function nearly(typed: string, word: string): boolean {
  if (typed.length < SHORTEST_WITH_TYPO) return false;
  const halfTyped = typed.length > SHORTEST_WITH_TYPO && oneSlipApart(typed, word.slice(0, typed.length));
  return halfTyped || oneSlipApart(typed, word);
}

/** Prepares a text for searching. The result tells how well the words of a search fit it. */
export function searchable(text: string): (typed: string[]) => number {
  const words = foldWords(text);
  const whole = fold(text);
  return (typed) => {
    const joined = typed.join('');
    if (whole === joined) return FIT.same;
    if (whole.startsWith(joined)) return FIT.start;
    if (typed.every((part) => words.some((word) => word.startsWith(part)))) return FIT.words;
    const eachNear = typed.every((part) => words.some((word) => word.startsWith(part) || nearly(part, word)));
    return eachNear || nearly(joined, whole) ? FIT.typo : FIT.none;
  };
}

/** The items that fit, best first. Guesses at a typo are offered only when nothing fits as typed. */
export function bestFits<Item>(items: readonly Item[], fitOf: (item: Item) => number): Item[] {
  const fits = items.map((item) => ({ item, fit: fitOf(item) })).filter(({ fit }) => fit < FIT.none);
  const asTyped = fits.filter(({ fit }) => fit < FIT.typo);
  return (asTyped.length > 0 ? asTyped : fits).sort((a, b) => a.fit - b.fit).map(({ item }) => item);
}
