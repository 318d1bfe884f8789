/** An item of `GET /cities`, and the answer of `GET /cities/nearest`. */
export interface City {
  id: string;
  name: string;
  /** Tells it from others of its name: "Germany", "OR, United States" or "near Leeds, United Kingdom". */
  area: string;
}

/** A position is rounded to about a kilometre before it leaves the phone. */
export function roundCoordinate(degrees: number): number {
  return Math.round(degrees * 100) / 100;
}
