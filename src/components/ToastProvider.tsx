import { createContext, use, useCallback, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { radii, spacing } from '../theme/metrics';
import { applyOpacity } from '../theme/palette';
import type { Theme } from '../theme/theme';
import { useStyles } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Icon } from './Icon';

const TOAST_KINDS = {
  success: { icon: 'checkmark-circle', color: 'accentText', durationMs: 2500 },
  error: { icon: 'alert-circle', color: 'danger', durationMs: 6000 },
} as const;

type ToastKind = keyof typeof TOAST_KINDS;
type ShowToast = (message: string, kind?: ToastKind) => void;

const ToastContext = createContext<ShowToast | null>(null);

interface Props {
  children: ReactNode;
}

export function ToastProvider({ children }: Props) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string; kind: ToastKind } | null>(null);
  const showToast = useCallback<ShowToast>(
    (message, kind = 'success') => setToast({ message, kind }),
    [],
  );

  useAnnouncement(toast?.message);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), TOAST_KINDS[toast.kind].durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <Animated.View
          entering={FadeInUp}
          exiting={FadeOut}
          style={[styles.container, { top: insets.top + 8 }]}
        >
          <View role="status" style={styles.toast}>
            <Icon name={TOAST_KINDS[toast.kind].icon} color={TOAST_KINDS[toast.kind].color} />
            <AppText variant="headingSmall" style={styles.message}>
              {toast.message}
            </AppText>
          </View>
        </Animated.View>
      )}
    </ToastContext>
  );
}

/** Returns a function that shows a transient message at the top of the screen. */
export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useToast requires a ToastProvider ancestor');
  return showToast;
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    container: {
      position: 'absolute',
      left: spacing.screen,
      right: spacing.screen,
      alignItems: 'center',
      pointerEvents: 'none',
    },
    toast: {
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      gap: 8,
      paddingHorizontal: 16,
      paddingVertical: 13,
      borderRadius: radii.sheet,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surfaceRaised,
      boxShadow: `0 6px 20px ${applyOpacity(colors.viewerBackground, 0.25)}`,
    },
    message: { flexShrink: 1 },
  });
}
