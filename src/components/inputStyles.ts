import { StyleSheet } from 'react-native';
import { radii, spacing } from '../theme/metrics';
import type { Theme } from '../theme/theme';
import { fontFamilies } from '../theme/typography';

/** Styles shared by text inputs and the controls that resemble them. */
export function createInputStyles({ colors }: Theme) {
  return StyleSheet.create({
    frame: {
      minHeight: 50,
      paddingHorizontal: spacing.card,
      paddingVertical: 12,
      borderRadius: radii.input,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    // No lineHeight: it misaligns single-line inputs on iOS.
    text: { fontFamily: fontFamilies.body, fontSize: 16, color: colors.text },
    multiline: { minHeight: 92, maxHeight: 220, textAlignVertical: 'top' },
    focused: { borderColor: colors.accentText },
    invalid: { borderColor: colors.danger },
  });
}
