export function moved<Item>(items: readonly Item[], from: number, to: number): Item[] {
  const rest = [...items];
  rest.splice(to, 0, ...rest.splice(from, 1));
  return rest;
}

/** Where a row lands when dragged by `distance`: past each neighbour that it has covered half of. */
export function landingPlace(heights: readonly number[], from: number, distance: number): number {
  const step = distance < 0 ? -1 : 1;
  let left = Math.abs(distance);
  let place = from;
  for (
    let next = heights[place + step];
    next !== undefined && left > next / 2;
    next = heights[place + step]
  ) {
    left -= next;
    place += step;
  }
  return place;
}
