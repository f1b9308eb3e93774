import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_TARGET_SIZE, spacing } from '../theme/metrics';
import { MAX_COMPACT_FONT_SCALE } from '../theme/typography';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface Props {
  title?: string;
  /** Screens that slide up from the bottom use `close`. */
  leading?: 'back' | 'close';
  /** Defaults to leaving the screen. */
  onLeadingPress?: () => void;
  trailing?: ReactNode;
}

/** The header of a stack screen. */
export function ScreenHeader({ title, leading = 'back', onLeadingPress, trailing }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={leading === 'back' ? 'chevron-back' : 'close'}
        label={t(`common.${leading}`)}
        onPress={onLeadingPress ?? (() => navigation.goBack())}
      />
      {title !== undefined && (
        <AppText
          role="heading"
          variant="title"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    paddingHorizontal: spacing.screen,
    paddingVertical: 10,
    pointerEvents: 'box-none',
  },
  title: { flex: 1 },
  trailing: { minWidth: MIN_TOUCH_TARGET_SIZE, alignItems: 'flex-end' },
});
