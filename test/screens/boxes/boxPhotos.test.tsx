import { act, screen, waitFor } from '@testing-library/react-native';
import { listBoxSummaries } from '../../../src/database/boxQueries';
import { seedBox } from '../../factories';
import { addFakeImage, addUnreadableImage } from '../../fakes/imageEncoder';
import { launchApp, renderApp } from '../../renderApp';
import { pressButtons } from '../../support/controls';
import { openNewBox } from './openNewBox';

async function editBoxWithPhotos(photoCount) {
  const app = await renderApp({
    seed: (context, { fileStorage }) =>
      seedBox(context, {
        photos: Array.from({ length: photoCount }, () => ({ uri: addFakeImage(fileStorage) })),
      }),
  });
  await pressButtons(/^Camping gear/, 'Edit');
  return app;
}

/** Delays `service[methodName]` until the returned function is called. */
function suspendMethod(service, methodName) {
  const method = service[methodName];
  let resolveResumption;
  const resumption = new Promise((resolve) => (resolveResumption = resolve));
  service[methodName] = (...parameters) => resumption.then(() => method(...parameters));
  return () => act(async () => resolveResumption());
}

test('disables adding a sixth photo with "Up to 5 photos"', async () => {
  await editBoxWithPhotos(5);

  expect(await screen.findByText('Up to 5 photos')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Camera' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Library' })).toBeDisabled();
});

test('enables adding again after a photo is removed', async () => {
  await editBoxWithPhotos(5);

  await pressButtons('Remove photo 2');

  expect(screen.getByRole('button', { name: 'Camera' })).toBeEnabled();
});

test('adds only the photos that fit when the picker returns too many', async () => {
  const { services } = await editBoxWithPhotos(4);
  const uris = [addFakeImage(services.fileStorage), addFakeImage(services.fileStorage)];
  services.photoPicker.queueResult({ status: 'picked', uris });

  await pressButtons('Library');

  expect(await screen.findByText('5 / 5')).toBeOnTheScreen();
});

test('shows photos from the camera and the library on Box Detail', async () => {
  await openNewBox();

  await pressButtons('Camera', 'Library', 'Save');

  expect(await screen.findByRole('button', { name: 'Photo 2 of 2' })).toBeOnTheScreen();
});

test('deletes the picked files after a discarded edit', async () => {
  const { services } = await openNewBox();

  await pressButtons('Camera', 'Close', 'Discard');

  await waitFor(() => expect(services.fileStorage.listTemporaryUris()).toEqual([]));
  expect(await services.fileStorage.listFiles()).toEqual([]);
});

test('disables Save until the picked photos have loaded', async () => {
  const { services } = await openNewBox();
  const resumePick = suspendMethod(services.photoPicker, 'pickFromLibrary');

  await pressButtons('Library');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();

  await resumePick();
  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});

test('deletes a photo that loads after the edit was discarded', async () => {
  const { services } = await openNewBox();
  const resumePick = suspendMethod(services.photoPicker, 'pickFromLibrary');
  await pressButtons('Library', 'Close', 'Discard');

  await resumePick();

  expect(services.fileStorage.listTemporaryUris()).toEqual([]);
});

test('ignores Close while the photos are being saved', async () => {
  const { services } = await openNewBox();
  const resumeEncoding = suspendMethod(services.imageEncoder, 'encodeJpeg');

  await pressButtons('Camera', 'Save', 'Close');
  await resumeEncoding();

  expect(await screen.findByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Discard' })).not.toBeOnTheScreen();
});

test('keeps the input and saves nothing when a photo is unreadable', async () => {
  const { context, services } = await openNewBox();
  services.photoPicker.queueResult({
    status: 'picked',
    uris: [addUnreadableImage(services.fileStorage)],
  });

  await pressButtons('Library', 'Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(/One photo couldn’t be saved/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Kitchen 3');
  expect(await listBoxSummaries(context, {})).toEqual([]);
});

test('saves the same photo on a retry after the disk was full', async () => {
  const { services } = await openNewBox();
  services.fileStorage.failWrites();
  await pressButtons('Camera', 'Save');
  await screen.findByRole('alert');

  services.fileStorage.restoreWrites();
  await pressButtons('Save');

  expect(await screen.findByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
});

test('offers "Open Settings" when the camera is denied', async () => {
  const { services } = await openNewBox();
  services.photoPicker.denyPermission('camera');

  await pressButtons('Camera');

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

test('offers only the camera when the library is denied', async () => {
  await renderApp({
    async seed(context, { photoPicker }) {
      photoPicker.denyPermission('library');
      await seedBox(context);
    },
  });

  await pressButtons('Add Box');

  expect(await screen.findByRole('button', { name: 'Camera' })).toBeOnTheScreen();
  await waitFor(() =>
    expect(screen.queryByRole('button', { name: 'Library' })).not.toBeOnTheScreen(),
  );
});

test('restores the draft and the new photo after the system destroyed the app', async () => {
  const { services } = await openNewBox();
  services.photoPicker.takePhoto = () => new Promise(() => {});
  await pressButtons('Camera');
  screen.unmount();
  services.photoPicker.setPendingPhotoUris([addFakeImage(services.fileStorage)]);

  await launchApp({ services });

  expect(await screen.findByDisplayValue('Kitchen 3')).toBeOnTheScreen();
  expect(screen.getByText('1 / 5')).toBeOnTheScreen();
});

test('keeps the earlier photos of a draft when the system destroys the activity', async () => {
  const { services } = await openNewBox();
  services.photoPicker.takePhoto = () => new Promise(() => {});
  await pressButtons('Library', 'Camera');
  screen.unmount();

  await launchApp({ services });
  await pressButtons('Save');

  expect(await screen.findByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
});
