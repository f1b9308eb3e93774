import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SheetBackground, SheetHandle } from '../../components/SheetSurface';
import { useBackButton } from '../../hooks/useBackButton';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useHiddenTabBar } from '../../navigation/useHiddenTabBar';
import { spacing } from '../../theme/metrics';

interface Props {
  onClose: () => void;
  /** `hasOpened` becomes true when the opening animation ends. */
  children: (hasOpened: boolean) => ReactNode;
}

/**
 * Part of the screen rather than a modal, so that Box Detail opens above it and the other
 * candidates are still listed on return.
 */
export function ScanSheet({ onClose, children }: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const [hasOpened, setHasOpened] = useState(false);
  useHiddenTabBar(true);
  useBackButton(onClose, useIsFocused());

  return (
    <>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        enablePanDownToClose
        keyboardBlurBehavior="restore"
        topInset={insets.top + spacing.screen}
        onChange={() => setHasOpened(true)}
        onClose={onClose}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            // A flattened view would not receive VoiceOver's escape gesture.
            collapsable={false}
            role="dialog"
            aria-label={t('scan.title')}
            onAccessibilityEscape={onClose}
            style={[styles.content, { paddingBottom: bottomInset }]}
          >
            {children(hasOpened)}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.list, paddingHorizontal: spacing.screen, paddingTop: 8 },
});
