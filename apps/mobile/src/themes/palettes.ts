const dark = {
  page: '#070b18',
  sheet: '#0c1225',
  card: 'rgba(255, 255, 255, 0.08)',
  border: 'rgba(255, 255, 255, 0.14)',
  /** The edge of an input or switch, which must stand out from the page. */
  outline: '#64748b',
  text: '#f1f5f9',
  muted: '#a3b1c6',
  accent: '#06b6d4',
  onAccent: '#070b18',
  accentTint: 'rgba(6, 182, 212, 0.12)',
  accentGlow: 'rgba(6, 182, 212, 0.35)',
  success: '#22c55e',
  warning: '#f59e0b',
  warningTint: 'rgba(245, 158, 11, 0.14)',
  danger: '#f87171',
  dangerTint: 'rgba(239, 68, 68, 0.12)',
  /** Red as a fill, under `onMedia`. */
  dangerFill: '#dc2626',
  scrim: 'rgba(0, 0, 0, 0.5)',
  /** Behind and over video and pictures, in both schemes. */
  media: '#000000',
  mediaScrim: 'rgba(0, 0, 0, 0.65)',
  onMedia: '#ffffff',
};

export type Palette = typeof dark;
export type ColorName = keyof Palette;

const light: Palette = {
  ...dark,
  page: '#f0f4ff',
  sheet: '#e8eeff',
  card: 'rgba(255, 255, 255, 0.7)',
  border: 'rgba(15, 23, 42, 0.1)',
  text: '#0f172a',
  muted: '#475569',
  accent: '#0369a1',
  onAccent: '#ffffff',
  accentTint: 'rgba(3, 105, 161, 0.07)',
  accentGlow: 'rgba(3, 105, 161, 0.28)',
  success: '#166534',
  warning: '#92400e',
  danger: '#b91c1c',
  dangerTint: 'rgba(239, 68, 68, 0.08)',
};

export const palettes = { dark, light };
