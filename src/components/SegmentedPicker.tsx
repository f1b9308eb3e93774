import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_TARGET_SIZE, radii } from '../theme/metrics';
import type { Theme } from '../theme/theme';
import { useStyles } from '../theme/ThemeProvider';
import { MAX_COMPACT_FONT_SCALE } from '../theme/typography';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Props<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedPicker<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) {
  const styles = useStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="headingSmall"
                color={isSelected ? 'onAccent' : 'textMuted'}
                align="center"
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    track: {
      flexDirection: 'row',
      borderRadius: radii.pill,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    target: {
      flexGrow: 1,
      flexShrink: 1,
      minWidth: '28%',
      minHeight: MIN_TOUCH_TARGET_SIZE,
      padding: 4,
    },
    segment: {
      flexGrow: 1,
      justifyContent: 'center',
      paddingHorizontal: 8,
      borderRadius: radii.pill,
      backgroundColor: colors.surface,
    },
    selected: { backgroundColor: colors.accent },
  });
}
