// Rebuilds cities.tsv.gz from GeoNames' cities500.txt: npx tsx backend/services/cities/extractCities.ts FILE
import { readFileSync, writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { roundCoordinate } from '@audio-dating/contracts/city';
import { type CityRecord, distanceKm, TABLE_FILE, toRow } from './cityTable.ts';

const MIN_POPULATION = 5000;
const LANDMARK_POPULATION = 100_000;
/** Neighbourhoods, which would say more than a city does, and places that no longer exist. */
const NOT_CITIES = new Set(['PPLX', 'PPLH', 'PPLQ', 'PPLW']);

interface Place {
  city: CityRecord;
  kind: string;
  spellings: string[];
}

function readPlace(line: string): Place {
  const columns = line.split('\t');
  const column = (index: number): string => columns[index] ?? '';
  return {
    city: {
      id: column(0),
      name: column(1),
      region: column(8) === 'US' ? column(10) : '',
      countryCode: column(8),
      lat: roundCoordinate(Number(column(4))),
      lng: roundCoordinate(Number(column(5))),
      population: Number(column(14)),
      timeZone: column(17),
    },
    kind: column(7),
    spellings: [column(2), ...column(3).split(',')],
  };
}

/** The largest of a name keeps the plain label; the others are told apart by a large neighbour. */
function labelNamesakes(cities: CityRecord[]): void {
  const landmarks = cities.filter((city) => city.population >= LANDMARK_POPULATION);
  const seen = new Set<string>();
  for (const city of cities) {
    const label = [city.name, city.region, city.countryCode].join();
    if (seen.has(label) && !city.region) {
      const [nearest] = landmarks
        .filter((other) => other.countryCode === city.countryCode && other.name !== city.name)
        .sort((one, other) => distanceKm(city, one) - distanceKm(city, other));
      if (nearest) city.region = `near ${nearest.name}`;
    }
    seen.add(label);
  }
}

const source = process.argv[2];
if (!source) throw new Error("Give the path of GeoNames' cities500.txt.");

const places = readFileSync(source, 'utf8')
  .trim()
  .split('\n')
  .map(readPlace)
  .filter(({ city, kind }) => kind === 'PPLC' || (city.population >= MIN_POPULATION && !NOT_CITIES.has(kind)))
  .sort((one, other) => other.city.population - one.city.population);
labelNamesakes(places.map(({ city }) => city));

const rows = places.map(({ city, spellings }) => toRow(city, spellings));
writeFileSync(TABLE_FILE, gzipSync(`\n${rows.join('\n')}\n`, { level: 9 }));
process.stdout.write(`Wrote ${rows.length} cities.\n`);
