import { Appearance } from 'react-native';
import { createDeviceSystemAppearance } from './systemAppearance';

it.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('passes %s to React Native as %s', (colorScheme, expectedValue) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  createDeviceSystemAppearance().setColorScheme(colorScheme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedValue);
});
