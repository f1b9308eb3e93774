import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { seedLocation } from '../../factories';
import { renderApp } from '../../renderApp';
import { pressButtons } from '../../support/controls';

async function openSheet(platform) {
  await renderApp({ seed: (context) => seedLocation(context) });
  await screen.findByRole('button', { name: 'Options for Garage' });
  jest.replaceProperty(Platform, 'OS', platform);
  await pressButtons('Options for Garage');
}

function pressBackButton() {
  const [, handleBackPress] = BackHandler.addEventListener.mock.lastCall;
  act(() => void handleBackPress());
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  jest.spyOn(BackHandler, 'addEventListener');
});

test('dismisses the modal when the sheet unmounts', async () => {
  await openSheet('ios');
  const dismiss = jest.spyOn(BottomSheetModal.prototype, 'dismiss');

  await pressButtons('Close');

  expect(dismiss).toHaveBeenCalledTimes(1);
});

test('hides the covered screen from TalkBack', async () => {
  await openSheet('android');

  expect(screen.queryByRole('button', { name: 'Add Box' })).toBeNull();
});

test('returns to the covered screen on Android’s back button', async () => {
  await openSheet('android');

  pressBackButton();

  expect(screen.getByRole('button', { name: 'Add Box' })).toBeOnTheScreen();
});
