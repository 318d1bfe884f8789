/** A font size or line height that follows the member's text size. A phone scales points by itself. */
export function textSize(points: number): number {
  return points;
}
