import { act, screen, waitFor } from '@testing-library/react-native';
import { getBox } from '../../../src/database/boxQueries';
import { seedBox } from '../../factories';
import { renderApp } from '../../renderApp';
import { resetAppState, setAppState } from '../../support/appState';
import { fillField, pressButtons } from '../../support/controls';
import { editBox, readBox } from '../../sync/support/deviceActions';
import { runCycles } from '../../sync/support/testDevice';
import { openBoxDetail, openSyncedSettings, saveContents, toggleSync } from './support';

/** A longer wait would let the periodic cycle pass a test of another trigger. */
const BEFORE_NEXT_POLL = { timeout: 15_000 };

afterEach(resetAppState);

async function reopenApp() {
  await setAppState('background');
  await setAppState('active');
}

test('makes no network call with sync off and nobody signed in', async () => {
  const fetch = jest.fn();
  const { services } = await renderApp({
    entitlement: 'lifetime',
    services: { fetch },
    seed: (context) => seedBox(context),
  });

  await saveContents('Tent');
  await reopenApp();
  await act(async () => [false, true].forEach(services.network.setConnected));
  await openBoxDetail();

  expect(fetch).not.toHaveBeenCalled();
});

test('makes no network call after sync is turned off', async () => {
  const { transport, setConnected } = await openSyncedSettings();
  await toggleSync(false);
  await screen.findByText('Off');
  transport.reset();

  await setConnected(false);
  await setConnected(true);
  await reopenApp();
  await openBoxDetail();

  expect(transport.routes).toEqual([]);
});

test('pushes an edit before the next poll', async () => {
  const { transport } = await openSyncedSettings();

  await saveContents('Tent, stove');

  await waitFor(() => expect(transport.pushes).toHaveLength(1), BEFORE_NEXT_POLL);
});

test('sends an offline edit on reconnect', async () => {
  const { otherDevice, boxId, transport, setConnected } = await openSyncedSettings();
  await setConnected(false);
  transport.reset();
  await saveContents('Tent, stove');
  await waitFor(() => expect(transport.routes).not.toEqual([]));

  await setConnected(true);
  await screen.findByText(/^Up to date/, {}, BEFORE_NEXT_POLL);
  await runCycles(otherDevice);

  expect(await readBox(otherDevice, boxId)).toMatchObject({ description: 'Tent, stove' });
});

test('updates the open screen on returning to the foreground', async () => {
  const { otherDevice, boxId } = await openSyncedSettings();
  await openBoxDetail();
  await editBox(otherDevice, boxId, { notes: 'Pegs are missing' });
  await runCycles(otherDevice);

  await reopenApp();

  expect(await screen.findByText('Pegs are missing', {}, BEFORE_NEXT_POLL)).toBeOnTheScreen();
});

test('keeps what was typed in an open editor when a change arrives', async () => {
  const { context, otherDevice, boxId } = await openSyncedSettings();
  await openBoxDetail();
  await pressButtons('Edit');
  await fillField('Contents', 'Tent, stove');

  await editBox(otherDevice, boxId, { notes: 'Pegs are missing' });
  await runCycles(otherDevice);
  await reopenApp();
  await screen.findByText('Pegs are missing', { includeHiddenElements: true });
  expect(screen.getByLabelText('Contents')).toHaveDisplayValue('Tent, stove');

  await pressButtons('Save', 'Back');
  expect(await getBox(context, boxId)).toMatchObject({
    description: 'Tent, stove',
    notes: 'Pegs are missing',
  });
});
