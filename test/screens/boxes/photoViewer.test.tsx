import { fireEvent, screen } from '@testing-library/react-native';
import { seedBox } from '../../factories';
import { addFakeImage } from '../../fakes/imageEncoder';
import { renderApp } from '../../renderApp';
import { pressButtons } from '../../support/controls';

async function openPhoto() {
  await renderApp({
    seed: (context, { fileStorage }) =>
      seedBox(context, { photos: [{ uri: addFakeImage(fileStorage) }] }),
  });
  await pressButtons(/^Camping gear/, 'Photo 1 of 1');
  return screen.findByRole('img', { name: 'Photo 1 of 1', includeHiddenElements: true });
}

test('closes on a downward swipe', async () => {
  const photo = await openPhoto();

  fireEvent(photo, 'swipe', 'down');

  expect(await screen.findByRole('button', { name: 'Edit' })).toBeOnTheScreen();
});

test('stays open on a downward swipe while zoomed', async () => {
  const photo = await openPhoto();

  fireEvent(photo, 'zoomBegin');
  fireEvent(photo, 'swipe', 'down');

  expect(screen.getByRole('button', { name: 'Close' })).toBeOnTheScreen();
});
