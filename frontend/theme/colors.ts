export const colors = {
  primary: '#7b2cff',
  primaryDeep: '#4c1d95',
  primaryTint: '#f3e8ff',
  primaryWash: '#faf5ff',
  pink: '#ff72d2',
  pinkTint: '#fdeaf8',
  rose: '#db2777',

  surface: '#ffffff',
  page: '#f6f6f7',
  tile: '#fafafa',
  bubble: '#e8e8ea',
  border: '#ececec',
  controlBorder: '#888888',

  text: '#111111',
  label: '#333333',
  secondary: '#666666',
  hint: '#6b7280',
  onPrimary: '#ffffff',

  danger: '#dc2626',
  dangerText: '#b91c1c',
  dangerTint: '#fee2e2',
  warningText: '#854d0e',
  warningTint: '#fef3c7',
  success: '#15803d',
  successTint: '#f0fdf4',

  dark: '#121018',
  onDark: '#faf5ff',
  lilac: '#c4b5fd',
  glass: 'rgba(255, 255, 255, 0.14)',
  glassBorder: 'rgba(255, 255, 255, 0.4)',
  veil: 'rgba(0, 0, 0, 0.35)',
  scrim: 'rgba(0, 0, 0, 0.45)',
  transparent: 'transparent',
} as const;

export type ColorName = keyof typeof colors;

const across = { start: { x: 0, y: 0.5 }, end: { x: 1, y: 0.5 } } as const;

/** Each one spreads into a `LinearGradient`. White text passes AA on all; `call` needs `colors.veil` over it. */
export const gradients = {
  button: { colors: ['#7f00ff', '#9333ea', '#c026d3'], ...across },
  leave: { colors: ['#9d174d', '#be185d', '#db2777'], ...across },
  hero: { colors: ['#7f00ff', '#9333ea', '#db2777'], start: { x: 0, y: 0 }, end: { x: 1, y: 1 } },
  call: {
    colors: ['#0a0014', '#1e0b3d', '#4c1d95', '#6d28d9', '#7c3aed'],
    locations: [0, 0.22, 0.48, 0.72, 1],
    start: { x: 0.4, y: 0 },
    end: { x: 0.6, y: 1 },
  },
} as const;

export const shadows = {
  card: { boxShadow: '0 2px 4px rgba(0, 0, 0, 0.04)' },
  raised: { boxShadow: '0 8px 24px rgba(18, 16, 24, 0.22)' },
  glow: { boxShadow: '0 8px 20px rgba(123, 44, 255, 0.3)' },
} as const;
