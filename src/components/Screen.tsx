import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../theme/ThemeProvider';

interface Props {
  children: ReactNode;
  /** Lets the content extend under the status bar. */
  isFullBleed?: boolean;
}

export function Screen({ children, isFullBleed }: Props) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const paddingTop = isFullBleed ? 0 : insets.top;
  return (
    <View style={{ flex: 1, paddingTop, backgroundColor: colors.background }}>{children}</View>
  );
}
