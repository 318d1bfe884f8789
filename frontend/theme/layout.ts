export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const;

export const radius = { sm: 8, control: 12, card: 14, hero: 16, sheet: 20, pill: 999 } as const;

export const size = {
  /** The smallest thing that a thumb can hit. */
  touch: 44,
  control: 50,
  /** The app's width in a wide window. */
  column: 440,
} as const;
