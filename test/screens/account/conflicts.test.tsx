import { screen, waitFor } from '@testing-library/react-native';
import { pressButtons } from '../../support/controls';
import { editBox } from '../../sync/support/deviceActions';
import { runCycles } from '../../sync/support/testDevice';
import { openBoxDetail, openSyncedSettings, saveContents } from './support';

const LOSING_TEXT = 'Tent, stove';
const WINNING_TEXT = 'Tent, lantern';

async function openConflictSheet() {
  const { cloud, otherDevice, boxId, setConnected } = await openSyncedSettings();
  await setConnected(false);
  await saveContents(LOSING_TEXT);
  cloud.advanceTime();
  await editBox(otherDevice, boxId, { description: WINNING_TEXT });
  await runCycles(otherDevice);
  await setConnected(true);
  await openBoxDetail();
  await pressButtons(/^Edited on two devices/);
}

function waitForNoticeRemoval() {
  return waitFor(() => expect(screen.queryAllByText('Edited on two devices').length).toBe(0));
}

test('shows the text that a later edit replaced, and where it was written', async () => {
  await openConflictSheet();

  expect(screen.getByText(LOSING_TEXT)).toBeOnTheScreen();
  expect(screen.getByText(/^Replaced, from this device/)).toBeOnTheScreen();
});

test('restores the replaced text', async () => {
  await openConflictSheet();

  await pressButtons('Restore');
  await waitForNoticeRemoval();

  expect(await screen.findByText(LOSING_TEXT)).toBeOnTheScreen();
});

test('keeps the current text when the replaced one is dismissed', async () => {
  await openConflictSheet();

  await pressButtons('Dismiss');
  await waitForNoticeRemoval();

  expect(screen.getByText(WINNING_TEXT)).toBeOnTheScreen();
});
