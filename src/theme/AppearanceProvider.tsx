import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { usePreferences } from '../hooks/PreferencesProvider';
import { useServices } from '../services/ServicesProvider';
import { themes } from './theme';
import { ThemeProvider } from './ThemeProvider';
import { fontAssets } from './typography';

interface Props {
  children: ReactNode;
}

/** Loads the fonts and applies the preferred colour scheme to the app and the system's views. */
export function AppearanceProvider({ children }: Props) {
  const { systemAppearance } = useServices();
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...Ionicons.font });
  const systemColorScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const preference = usePreferences().colorScheme;
  const colorScheme = preference === 'system' ? systemColorScheme : preference;

  useEffect(() => {
    systemAppearance.setColorScheme(preference);
  }, [preference, systemAppearance]);

  useEffect(() => {
    void SystemUI.setBackgroundColorAsync(themes[colorScheme].colors.background);
  }, [colorScheme]);

  // After a font error the app stays usable in the system font.
  if (!areFontsLoaded && !fontError) return null;
  return (
    <ThemeProvider colorScheme={colorScheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeProvider>
  );
}
