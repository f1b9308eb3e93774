import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useLayoutEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useBackButton } from '../hooks/useBackButton';
import { useBottomInset } from '../hooks/useBottomInset';
import { spacing } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useSheetRegistration } from './SheetProvider';
import { SheetBackground, SheetHandle } from './SheetSurface';

/** The backdrop blocks taps until the animation ends, which the default spring does late. */
const ANIMATION_CONFIG = { duration: 220, easing: Easing.out(Easing.cubic) };

interface Props {
  title: string;
  /** Called when the user dismisses the sheet. The parent must then unmount it. */
  onClose: () => void;
  children: ReactNode;
}

/** A modal bottom sheet that opens when it mounts and closes when it unmounts. */
export function Sheet({ title, onClose, children }: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const modalRef = useRef<BottomSheetModal>(null);

  useSheetRegistration();
  useBackButton(onClose);
  useAnnouncement(title);
  useLayoutEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    return () => {
      // The library never removes a modal that unmounts before its opening animation starts.
      modal?.dismiss();
      Keyboard.dismiss();
    };
  }, []);

  // The library also reports the closing animation that follows an unmount.
  function handleDismiss() {
    if (modalRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animationConfigs={ANIMATION_CONFIG}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      containerComponent={SheetContainer}
      handleComponent={SheetHandle}
      keyboardBlurBehavior="restore"
      stackBehavior="push"
      topInset={insets.top + spacing.screen}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          // A flattened view receives no escape gesture.
          collapsable={false}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: bottomInset }]}
        >
          <View style={styles.header}>
            <AppText role="heading" variant="title" style={styles.title}>
              {title}
            </AppText>
            <IconButton
              icon="close"
              label={t('common.close')}
              color="textMuted"
              variant="plain"
              onPress={onClose}
            />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** VoiceOver ignores the siblings of a modal view, and the screens are siblings of this one. */
function SheetContainer({ children }: PropsWithChildren) {
  return (
    <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.container]}>
      {children}
    </View>
  );
}

function SheetBackdrop(backdropProps: BottomSheetBackdropProps) {
  const { colors } = useTheme();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      style={[backdropProps.style, { backgroundColor: colors.backdrop }]}
      opacity={1}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    />
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'box-none' },
  content: { paddingHorizontal: spacing.screen },
  header: { flexDirection: 'row', alignItems: 'center', gap: 8, marginRight: -10, marginBottom: 6 },
  title: { flex: 1 },
});
