import { Appearance } from 'react-native';
import type { SystemAppearance } from '../systemAppearance';

export function createDeviceSystemAppearance(): SystemAppearance {
  return {
    setColorScheme: (colorScheme) =>
      Appearance.setColorScheme(colorScheme === 'system' ? 'unspecified' : colorScheme),
  };
}
