export interface CityRecord {
  id: string;
  name: string;
  lat: number;
  lng: number;
  timeZone: string;
}
export function findCity(id: string): CityRecord | undefined {
  throw new Error('SEAM accounts');
}
