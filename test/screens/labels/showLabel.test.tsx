import { screen } from '@testing-library/react-native';
import { BUILT_IN_ICONS } from '../../../src/matching/builtInIcons';
import { fillField, pressButtons, pressControl } from '../../support/controls';
import { PAW_LABEL } from '../scan/support';
import { openShowLabel } from './support';

test('saves a QR label that encodes the box id', async () => {
  const { waitForSavedLabel, seeded } = await openShowLabel('QR');

  await pressButtons('Use this label');

  expect(await waitForSavedLabel()).toMatchObject({ method: 'qr', qrPayload: `box:${seeded}` });
});

test('saves an icon with its hash', async () => {
  const { waitForSavedLabel } = await openShowLabel('Outline/Icon');

  await pressControl('radio', 'Gift');
  await pressButtons('Use this label');

  expect(await waitForSavedLabel()).toMatchObject({
    iconKey: 'gift',
    visualHash: BUILT_IN_ICONS.gift.hash,
  });
});

test('shows the registered label as current, with nothing to save', async () => {
  await openShowLabel('Outline/Icon', PAW_LABEL);

  expect(await screen.findByText('This is the box’s current label.')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Paw' })).toBeChecked();
  expect(screen.queryByText('Use this label')).toBeNull();
});

test('names another box with the same icon', async () => {
  await openShowLabel('Outline/Icon');

  await pressControl('radio', 'Paw');

  expect(
    await screen.findByText('Also on “Dog things”. A scan will show both boxes.'),
  ).toBeOnTheScreen();
});

test('names another box with similar text', async () => {
  await openShowLabel('Text');

  await fillField('Label text', 'Kitchen 3');

  expect(await screen.findByText(/^Similar to the label on “Plates”/)).toBeOnTheScreen();
});

test.each([
  { problem: 'only punctuation', text: '?!', expectedError: /at least one letter/ },
  { problem: '101 characters', text: 'A'.repeat(101), expectedError: /100 characters/ },
])('refuses text of $problem', async ({ text, expectedError }) => {
  const { getStoredLabel } = await openShowLabel('Text');

  await fillField('Label text', text);
  await pressButtons('Use this label');

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  expect(await getStoredLabel()).toBeUndefined();
});

test('replaces a label after confirmation', async () => {
  const { waitForSavedLabel } = await openShowLabel('QR', PAW_LABEL);

  await pressButtons('Use this label', 'Replace label');

  expect(await waitForSavedLabel()).toMatchObject({ method: 'qr', visualHash: null });
});

test('keeps the old label when the replacement is cancelled', async () => {
  const { getStoredLabel } = await openShowLabel('QR', PAW_LABEL);

  await pressButtons('Use this label', 'Cancel');

  expect(await getStoredLabel()).toMatchObject(PAW_LABEL);
});

test('keeps the text and shows an error when saving fails', async () => {
  const { services } = await openShowLabel('Text');
  await fillField('Label text', 'GARAGE 1');
  services.sqlConnection.setFailingStatements(/^insert/i);

  await pressButtons('Use this label');

  expect(await screen.findByText(/^Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Label text')).toHaveDisplayValue('GARAGE 1');
});

test('asks before discarding typed text', async () => {
  await openShowLabel('Text');
  await fillField('Label text', 'GARAGE 1');

  await pressButtons('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
