import { getCandidates, openScan, openShowLabel, saveLabel } from './scanning/actions';
import { renderMarkerOutline, renderText, renderTiltedIcon } from './scanning/labelImages';
import { openApp } from './support/app';
import { pressButton } from './support/controls';
import { expect, test } from './support/test';

test.beforeEach(({ page }) => openApp(page, { sample: 'free' }));

test('lists both boxes that share an icon, from a tilted print on cardboard', async ({
  page,
  camera,
}) => {
  await openShowLabel(page, 'Cables', 'Outline/Icon');
  await page.getByRole('radio', { name: 'Campfire' }).click();
  await saveLabel(page);

  await camera.showImage(await renderTiltedIcon('bonfire'));
  await openScan(page);

  await expect(getCandidates(page)).toHaveText([/Icon · \d+%/, /Icon · \d+%/]);
  await expect(getCandidates(page).filter({ hasText: 'Camping gear' })).toBeVisible();
  await expect(getCandidates(page).filter({ hasText: 'Cables' })).toBeVisible();
});

test('finds a box whose label read "KITCHN 2" and was corrected to "KITCHEN 2"', async ({
  page,
  camera,
}) => {
  await camera.showImage(await renderText('KITCHN 2'), { sizePx: 260 });
  await openShowLabel(page, 'Cables', 'Text');
  await pressButton(page, 'Read with the camera');
  await pressButton(page, 'Read text');
  const textField = page.getByRole('textbox', { name: 'Label text' });
  await expect(textField).toHaveValue('KITCHN 2');
  await textField.fill('KITCHEN 2');
  await saveLabel(page);

  await openScan(page);

  await expect(getCandidates(page)).toHaveAccessibleName(
    'Cables, Garage › Under the bench, Text · 89%',
  );
});

test('finds a photographed marker outline from another angle and distance', async ({
  page,
  camera,
}) => {
  await camera.showImage(await renderMarkerOutline());
  await openShowLabel(page, 'Cables', 'Outline/Icon');
  await pressButton(page, 'Photograph my own label');
  await pressButton(page, 'Take photo');
  await saveLabel(page);

  await camera.showImage(await renderMarkerOutline('translate(220 30) rotate(11) scale(0.75)'));
  await openScan(page);

  await expect(getCandidates(page)).toHaveText([/Cables.*Outline · \d+%/]);
});
