import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { ConfirmationProvider } from '../components/ConfirmationProvider';
import { SheetProvider } from '../components/SheetProvider';
import { ToastProvider } from '../components/ToastProvider';
import { useHideSplashScreen } from '../hooks/useHideSplashScreen';
import type { Theme } from '../theme/theme';
import { useStyles } from '../theme/ThemeProvider';
import { StackNavigator } from './StackNavigator';

/** The navigators, and the sheets, dialogs and toasts that are drawn above them. */
export function NavigationRoot() {
  const navigationTheme = useStyles(createNavigationTheme);
  useHideSplashScreen();
  return (
    <NavigationContainer theme={navigationTheme}>
      <ToastProvider>
        <ConfirmationProvider>
          <SheetProvider>
            <StackNavigator />
          </SheetProvider>
        </ConfirmationProvider>
      </ToastProvider>
    </NavigationContainer>
  );
}

function createNavigationTheme({ colorScheme, colors }: Theme) {
  return {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
}
