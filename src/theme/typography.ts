import { DMMono_400Regular } from '@expo-google-fonts/dm-mono/400Regular';
import { Fredoka_600SemiBold } from '@expo-google-fonts/fredoka/600SemiBold';
import { Nunito_500Medium } from '@expo-google-fonts/nunito/500Medium';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import type { TextStyle } from 'react-native';

export const fontAssets = {
  DMMono_400Regular,
  Fredoka_600SemiBold,
  Nunito_500Medium,
  Nunito_700Bold,
};

export const fontFamilies = {
  display: 'Fredoka_600SemiBold',
  body: 'Nunito_500Medium',
  bodyBold: 'Nunito_700Bold',
  mono: 'DMMono_400Regular',
} satisfies Record<string, keyof typeof fontAssets>;

/** Upper bound on the system text size multiplier. */
export const MAX_FONT_SCALE = 2;

/** Upper bound for text in controls that cannot wrap, such as tabs and badges. */
export const MAX_COMPACT_FONT_SCALE = 1.3;

export const typography = {
  display: { fontFamily: fontFamilies.display, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: fontFamilies.display, fontSize: 20, lineHeight: 25 },
  heading: { fontFamily: fontFamilies.display, fontSize: 16, lineHeight: 21 },
  headingSmall: { fontFamily: fontFamilies.display, fontSize: 14, lineHeight: 18 },
  body: { fontFamily: fontFamilies.body, fontSize: 15, lineHeight: 21 },
  bodySmall: { fontFamily: fontFamilies.body, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.body, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fontFamilies.bodyBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  mono: { fontFamily: fontFamilies.mono, fontSize: 12, lineHeight: 17 },
  monoSmall: { fontFamily: fontFamilies.mono, fontSize: 11, lineHeight: 15 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
