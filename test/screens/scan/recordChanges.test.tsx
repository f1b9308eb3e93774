import { QueryClientProvider } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { deleteBoxes } from '../../../src/database/boxDeletion';
import { saveLabel } from '../../../src/database/labelRepository';
import { invalidateRecordQueries } from '../../../src/hooks/useRecords';
import { createQrPayload } from '../../../src/matching/qrPayload';
import { seedBox } from '../../factories';
import { fillField, pressButtons, pressControl } from '../../support/controls';
import { findButton, openScan } from './support';

const getQueryClient = () => screen.UNSAFE_getByType(QueryClientProvider).props.client;

/** Refetches the records, as a sync does after writing them. */
async function refetchRecords() {
  const queryClient = getQueryClient();
  await act(async () => invalidateRecordQueries(queryClient));
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  // react-query notifies its observers from a timer.
  await act(() => new Promise((resolve) => setTimeout(resolve)));
}

async function scanTextLabel() {
  const app = await openScan({
    seed: (context) =>
      seedBox(context, { name: 'Plates', label: { method: 'text', text: 'KITCHEN 2' } }),
    prepareFakes: ({ textRecognizer }) => textRecognizer.setLines(['KITCHEN 2']),
  });
  await findButton(/^Plates/);
  return app;
}

test('removes a candidate whose matched label was replaced', async () => {
  const { context, seeded } = await scanTextLabel();

  await saveLabel(context, seeded, { method: 'text', text: 'ATTIC' });
  await refetchRecords();

  expect(screen.queryByText('Plates')).not.toBeOnTheScreen();
});

test('keeps a correction in progress when the last candidate is deleted', async () => {
  const { context, seeded } = await scanTextLabel();
  await pressButtons(/^Correct the text/);
  await fillField('Label text', 'GARAGE');

  await deleteBoxes(context, [seeded]);
  await refetchRecords();

  expect(screen.getByLabelText('Label text')).toHaveDisplayValue('GARAGE');
});

test('matches a frame that was being read when the records changed', async () => {
  let resolveLines;
  const pendingLines = new Promise((resolve) => (resolveLines = resolve));
  const { services } = await openScan({
    prepareFakes: ({ textRecognizer }) =>
      jest.spyOn(textRecognizer, 'recognizeLines').mockReturnValueOnce(pendingLines),
  });
  await waitFor(() => expect(services.textRecognizer.recognizeLines).toHaveBeenCalled());

  await refetchRecords();
  await act(async () => resolveLines(['KITCHEN 2']));

  expect(screen.getByText('1 possible box')).toBeOnTheScreen();
});

test('does not rebuild the label index while another tab is open', async () => {
  await openScan();
  await pressControl('tab', 'Boxes');

  await refetchRecords();

  expect(getQueryClient().getQueryState(['records', 'labelIndex']).dataUpdateCount).toBe(1);
});

test('finds a box that was added while another tab was open', async () => {
  const { context, services } = await openScan();
  await pressControl('tab', 'Settings');
  const boxId = await seedBox(context, { name: 'Cables' });
  await refetchRecords();

  services.qrCodeReader.setPayloads([createQrPayload(boxId)]);
  await pressControl('tab', 'Scan');

  expect(await findButton(/^Cables.*QR/)).toBeOnTheScreen();
});
