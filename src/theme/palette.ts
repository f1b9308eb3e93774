/** Colours that are the same in both colour schemes. */
const fixedColors = {
  primary: '#e01e64',
  accent: '#2fe6b8',
  highlight: '#ffd23f',
  /** Text on a `primary` or `dangerFill` fill. */
  onPrimary: '#ffffff',
  /** Text on an `accent` or `highlight` fill. */
  onAccent: '#241933',
  dangerFill: '#c22b2b',
  /** A label is black on white, so that it scans from a screen as it does from paper. */
  labelBackground: '#ffffff',
  labelForeground: '#000000',
  backdrop: '#0d0819a6',
  viewerBackground: '#0d0819',
};

export const darkPalette = {
  ...fixedColors,
  background: '#1b1330',
  surface: '#261c42',
  surfaceRaised: '#32265a',
  border: '#ffffff1a',
  text: '#fff6e9',
  textMuted: '#b4a9c9',
  primaryText: '#ff6f9f',
  accentText: '#2fe6b8',
  highlightText: '#ffd23f',
  danger: '#ff7a7a',
};

export type Palette = typeof darkPalette;
export type ColorToken = keyof Palette;

export const lightPalette: Palette = {
  ...fixedColors,
  background: '#fdf8f0',
  surface: '#ffffff',
  surfaceRaised: '#f3ecf9',
  border: '#2419331c',
  text: '#241933',
  textMuted: '#6a5f7c',
  primaryText: '#bd1254',
  accentText: '#087560',
  highlightText: '#7d5c00',
  danger: '#c22b2b',
};

/** Fills that only illustrations use. */
export const illustrationColors = {
  cardboard: '#e9b069',
  cardboardShade: '#cf9248',
  tape: '#f8dcae',
  lid: '#19b893',
  viewfinder: '#ff3e7f',
};

/** Returns the `#rrggbb` value `color` as `#rrggbbaa`, for `opacity` from 0 to 1. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}
