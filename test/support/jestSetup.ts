/* eslint-disable @typescript-eslint/no-require-imports -- a mock factory runs before the imports */
import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));

// FlashList renders only the rows that fit, and the test renderer measures everything as zero.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureViewport = () => ({ x: 0, y: 0, width: 390, height: 2000 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureViewport,
    measureFirstChildLayout: measureViewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
  };
});

// React Native's mock reports a font scale of 2.
Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

// React Native loads modules lazily, so a first render may wait for a cold Babel cache.
configure({ asyncUtilTimeout: 30_000 });

// The whole app runs on real timers and queries, so its state also changes between a test's steps.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
