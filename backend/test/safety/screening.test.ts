import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { looksLikeScam } from '../../services/safety/scamPatterns.ts';
import { holdsSlur } from '../../services/safety/slurs.ts';

function sentences(name: string) {
  const text = readFileSync(new URL(`sentences/${name}.txt`, import.meta.url), 'utf8');
  return text.split('\n').filter((line) => line && !line.startsWith('#'));
}

const missed = (name: string) => sentences(name).filter((sentence) => !looksLikeScam(sentence));
const flagged = (name: string) => sentences(name).filter(looksLikeScam);

describe('scam patterns', () => {
  test('get the sentences that they were written from right, disguised ones included', () => {
    expect(missed('tuning-scam')).toEqual([]);
    expect(flagged('tuning-innocent')).toEqual([]);
  });
});

describe('slurs', () => {
  test.each(['no trannies', 'No TRANNY please', 'r3tard', 'f a g s', 'rеtаrds need not apply', 'no pakis'])(
    '%s is found',
    (text) => expect(holdsSlur(text)).toBe(true),
  );

  test.each([
    'Born in Pakistan, raised in Scunthorpe',
    'I lived in Niger and Nigeria',
    'Spicy food and a spic and span kitchen',
    'A chink of light',
    'Dick Van Dyke films',
    'I test fire retardant fabric',
    'I swear too fucking much',
    'Negroni o’clock',
    'Gobbledygook',
    'Visiting Westminster Abbey with the abbot',
  ])('%s is not', (text) => expect(holdsSlur(text)).toBe(false));
});
