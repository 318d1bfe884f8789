import { readFileSync } from 'node:fs';
import { setImmediate } from 'node:timers/promises';
import { gunzipSync } from 'node:zlib';
import type { City } from '@audio-dating/contracts/city';
import { fold } from '@audio-dating/contracts/fold';
import { cellKey, type CityRecord, distanceKm, fromRow, type Position, TABLE_FILE } from './cityTable.ts';

const RESULTS = 10;
const CANDIDATES = 60;
const MAX_QUERY_WORDS = 6;

/** Held as one character for each byte, which a pattern searches fastest. */
const table = gunzipSync(readFileSync(TABLE_FILE)).toString('latin1');
const countries = new Intl.DisplayNames('en', { type: 'region' });

/** The pattern that matches the bytes of `text` and nothing else. */
const literally = (text: string): string => Buffer.from(text).toString('hex').replace(/../g, '\\x$&');

const rowStart = (at: number): number => table.lastIndexOf('\n', at) + 1;

function cityAt(at: number): CityRecord {
  const row = table.slice(rowStart(at), table.indexOf('\n', at + 1));
  return fromRow(Buffer.from(row, 'latin1').toString());
}

/** The largest cities with a key that starts with `name`, in four lists from the loosest match to the closest. */
function citiesCalled(name: string): CityRecord[][] {
  const closestLast = [0, 1, 2, 3].map(() => new Set<number>());
  const keys = new RegExp(`\\|(=?)${literally(name)}`, 'g');
  for (let key = keys.exec(table); key; key = keys.exec(table)) {
    const isWhole = table[keys.lastIndex] === '|';
    const rows = closestLast[(isWhole ? 2 : 0) + (key[1] ? 1 : 0)];
    if (rows && rows.size < CANDIDATES) rows.add(rowStart(key.index));
  }
  return closestLast.map((rows) => [...rows].map(cityAt));
}

function toCity({ id, name, region, countryCode }: CityRecord): City {
  return { id, name, area: [region, countries.of(countryCode)].filter(Boolean).join(', ') };
}

function liesIn(city: CityRecord, area: string): boolean {
  const names = [city.region, city.countryCode, countries.of(city.countryCode) ?? ''];
  return area !== '' && names.some((name) => fold(name).startsWith(area));
}

/** A closer match is worth a city ten times the size, and the right state or country outweighs both. */
function rank(name: string, area: string): CityRecord[] {
  const scored = new Map<string, { city: CityRecord; score: number }>();
  for (const [closeness, cities] of citiesCalled(name).entries()) {
    for (const city of cities) {
      const score = closeness + Math.log10(city.population + 1) + (liesIn(city, area) ? 10 : 0);
      scored.set(city.id, { city, score });
    }
  }
  return [...scored.values()].sort((one, other) => other.score - one.score).map(({ city }) => city);
}

export function findCity(id: string): CityRecord | undefined {
  const at = /^\d+$/.test(id) ? table.indexOf(`\n${id}\t`) : -1;
  return at === -1 ? undefined : cityAt(at);
}

/** Best first. Words after the name, as in "Paris, TX" or "london canada", choose among namesakes. */
export async function searchCities(query: string): Promise<City[]> {
  const words = query
    .split(/[\s,]+/)
    .map(fold)
    .filter(Boolean)
    .slice(0, MAX_QUERY_WORDS);
  for (let length = words.length; length > 0; length--) {
    // A pass over the table takes milliseconds, so other work gets its turn between passes.
    await setImmediate();
    const found = rank(words.slice(0, length).join(''), words.slice(length).join(''));
    if (found.length > 0) return found.slice(0, RESULTS).map(toCity);
  }
  return [];
}

/** A large city reaches further than a small one, or the middle of Tokyo would be one of its suburbs. */
export function nearestCity(position: Position): City | undefined {
  const steps = [-1, 0, 1];
  const remoteness = (city: CityRecord): number =>
    (distanceKm(position, city) + 2) / Math.sqrt(city.population + 1);
  const cells = steps.flatMap((north) =>
    steps.map((east) => cellKey({ lat: position.lat + north, lng: position.lng + east })),
  );
  const [nearest] = [...table.matchAll(new RegExp(`\\|(?:${cells.map(literally).join('|')})\\|`, 'g'))]
    .map(({ index }) => cityAt(index))
    .sort((one, other) => remoteness(one) - remoteness(other));
  return nearest && toCity(nearest);
}
