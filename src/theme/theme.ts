import { applyOpacity, darkPalette, lightPalette, type ColorToken, type Palette } from './palette';

export type ColorScheme = 'light' | 'dark';

/** A colour family with a tint and a text colour. */
export type Tone = 'primary' | 'accent' | 'highlight' | 'danger' | 'neutral';

export interface Theme {
  colorScheme: ColorScheme;
  colors: Palette;
  /** View styles: a translucent fill with its outline. */
  tints: Record<Tone, { backgroundColor: string; borderColor: string }>;
}

/** The colour of text and icons on each tone's tint. */
export const TONE_TEXT_COLORS: Record<Tone, ColorToken> = {
  primary: 'primaryText',
  accent: 'accentText',
  highlight: 'highlightText',
  danger: 'danger',
  neutral: 'textMuted',
};

function createTint(color: string, fillOpacity = 0.16) {
  return {
    backgroundColor: applyOpacity(color, fillOpacity),
    borderColor: applyOpacity(color, 0.5),
  };
}

function createTheme(colorScheme: ColorScheme, colors: Palette): Theme {
  return {
    colorScheme,
    colors,
    tints: {
      primary: createTint(colors.primary),
      accent: createTint(colors.accent),
      highlight: createTint(colors.highlight),
      danger: createTint(colors.danger, 0.1),
      neutral: { backgroundColor: colors.surfaceRaised, borderColor: colors.border },
    },
  };
}

export const themes: Record<ColorScheme, Theme> = {
  light: createTheme('light', lightPalette),
  dark: createTheme('dark', darkPalette),
};
