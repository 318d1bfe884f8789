/**
 * The format of `cities.tsv.gz`: one city a line, largest first. The last column lists the keys by which the
 * city is found, as `|@cell|=name|spelling|spelling|`, so a look-up is a byte search and nothing is parsed
 * or indexed at start-up. Keys are made by `fold`, so a change to it needs a new extract.
 */

import { fold } from '@audio-dating/contracts/fold';

export interface Position {
  lat: number;
  lng: number;
}

export interface CityRecord extends Position {
  id: string;
  name: string;
  /** A state's code, or the large city nearby where a country has several of this name. May be empty. */
  region: string;
  countryCode: string;
  population: number;
  timeZone: string;
}

export const TABLE_FILE = new URL('./cities.tsv.gz', import.meta.url);

const KM_PER_DEGREE = 111.2;

/** The key of the one-degree square that holds a position. */
export function cellKey({ lat, lng }: Position): string {
  return `@${Math.floor(lat)},${(Math.floor(lng) + 360) % 360}`;
}

/** Accurate over the short distances at which cities are compared. */
export function distanceKm(one: Position, other: Position): number {
  const east = (((one.lng - other.lng + 540) % 360) - 180) * Math.cos((one.lat * Math.PI) / 180);
  return Math.hypot(east, one.lat - other.lat) * KM_PER_DEGREE;
}

export function toRow(city: CityRecord, spellings: string[]): string {
  const { id, name, region, countryCode, lat, lng, population, timeZone } = city;
  const others = new Set(spellings.map(fold).filter((key) => key && key !== fold(name)));
  const keys = ['', cellKey(city), `=${fold(name)}`, ...others, ''].join('|');
  return [id, name, region, countryCode, lat, lng, population, timeZone, keys].join('\t');
}

export function fromRow(row: string): CityRecord {
  const [id = '', name = '', region = '', countryCode = '', lat, lng, population, timeZone = ''] =
    row.split('\t');
  return {
    id,
    name,
    region,
    countryCode,
    lat: Number(lat),
    lng: Number(lng),
    population: Number(population),
    timeZone,
  };
}
