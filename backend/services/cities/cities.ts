import { readFileSync } from 'node:fs';
import { setImmediate } from 'node:timers/promises';
import { gunzipSync } from 'node:zlib';
import type { City } from '@audio-dating/contracts/city';
import { fold } from '@audio-dating/contracts/fold';
import { cellKey, type CityRecord, distanceKm, fromRow, type Position, TABLE_FILE } from './cityTable.ts';

const RESULTS = 10;
const CANDIDATES = 60;
const MAX_QUERY_WORDS = 6;

const table = gunzipSync(readFileSync(TABLE_FILE));
const countries = new Intl.DisplayNames('en', { type: 'region' });

/** The largest cities whose row holds `text`. */
function citiesWith(text: string, limit: number): CityRecord[] {
  const found: CityRecord[] = [];
  let at = table.indexOf(text);
  while (at !== -1 && found.length < limit) {
    const end = table.indexOf('\n', at + 1);
    found.push(fromRow(table.toString('utf8', table.lastIndexOf('\n', at) + 1, end)));
    at = table.indexOf(text, end);
  }
  return found;
}

/** One pass over the table takes milliseconds, so other work gets its turn between passes. */
async function searchEach(texts: string[], limit: number): Promise<CityRecord[][]> {
  const results: CityRecord[][] = [];
  for (const text of texts) {
    await setImmediate();
    results.push(citiesWith(text, limit));
  }
  return results;
}

function toCity({ id, name, region, countryCode }: CityRecord): City {
  return { id, name, area: [region, countries.of(countryCode)].filter(Boolean).join(', ') };
}

function liesIn(city: CityRecord, area: string): boolean {
  const names = [city.region, city.countryCode, countries.of(city.countryCode) ?? ''];
  return area !== '' && names.some((name) => fold(name).startsWith(area));
}

/** A closer match is worth a city ten times the size, and the right state or country outweighs both. */
async function rank(name: string, area: string): Promise<CityRecord[]> {
  const closestLast = [`|${name}`, `|=${name}`, `|${name}|`, `|=${name}|`];
  const scored = new Map<string, { city: CityRecord; score: number }>();
  for (const [closeness, cities] of (await searchEach(closestLast, CANDIDATES)).entries()) {
    for (const city of cities) {
      const score = closeness + Math.log10(city.population + 1) + (liesIn(city, area) ? 10 : 0);
      scored.set(city.id, { city, score });
    }
  }
  return [...scored.values()].sort((one, other) => other.score - one.score).map(({ city }) => city);
}

export function findCity(id: string): CityRecord | undefined {
  return /^\d+$/.test(id) ? citiesWith(`\n${id}\t`, 1)[0] : undefined;
}

/** Best first. Words after the name, as in "Paris, TX" or "london canada", choose among namesakes. */
export async function searchCities(query: string): Promise<City[]> {
  const words = query
    .split(/[\s,]+/)
    .map(fold)
    .filter(Boolean)
    .slice(0, MAX_QUERY_WORDS);
  for (let length = words.length; length > 0; length--) {
    const found = await rank(words.slice(0, length).join(''), words.slice(length).join(''));
    if (found.length > 0) return found.slice(0, RESULTS).map(toCity);
  }
  return [];
}

/** A large city reaches further than a small one, or the middle of Tokyo would be one of its suburbs. */
export async function nearestCity(position: Position): Promise<City | undefined> {
  const steps = [-1, 0, 1];
  const remoteness = (city: CityRecord): number =>
    (distanceKm(position, city) + 2) / Math.sqrt(city.population + 1);
  const cells = steps.flatMap((north) =>
    steps.map((east) => `|${cellKey({ lat: position.lat + north, lng: position.lng + east })}|`),
  );
  const [nearest] = (await searchEach(cells, Infinity))
    .flat()
    .sort((one, other) => remoteness(one) - remoteness(other));
  return nearest && toCity(nearest);
}
