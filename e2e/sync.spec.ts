import { randomUUID } from 'node:crypto';
import { FREE_SAMPLE } from '../dev/samples/home';
import { getCandidates, openScan, openShowLabel, screenshotQrLabel } from './scanning/actions';
import { renderTiltedIcon } from './scanning/labelImages';
import { openApp } from './support/app';
import { fillField, openTab, pressButton, pressButtons } from './support/controls';
import { expect, test } from './support/test';
import { openBox, saveContents, signIn, waitUntilUpToDate } from './sync/actions';

const SAMPLE_BOXES = FREE_SAMPLE[0].locations.flatMap((location) => location.boxes);

test.beforeEach(async ({ page, secondPage, apiServer }) => {
  test.slow();
  const email = `${randomUUID()}@example.com`;
  const parameters = { entitlement: 'lifetime', apiUrl: apiServer.url } as const;
  await openApp(page, { ...parameters, sample: 'free' });
  await openApp(secondPage, parameters);
  for (const device of [page, secondPage]) {
    await signIn(device, apiServer, email);
    await waitUntilUpToDate(device);
  }
});

test('shows an offline edit on the other device within a minute of reconnecting', async ({
  page,
  secondPage,
}) => {
  await openTab(secondPage, 'Boxes');
  await page.context().setOffline(true);
  await saveContents(page, 'Cables', 'Ethernet leads');
  await expect(page.getByText('Offline · 1 change waiting')).toBeVisible();

  await page.context().setOffline(false);

  await expect(secondPage.getByText('Ethernet leads')).toBeVisible({ timeout: 60_000 });
});

test('gives a new device every box, photo and label, ready to scan', async ({
  secondPage,
  camera,
}) => {
  for (const { name, photos = [], label } of SAMPLE_BOXES) {
    await openBox(secondPage, name);
    const images = secondPage.getByRole('button', { name: /^Photo \d of/ }).locator('img');
    await expect(images).toHaveCount(photos.length);
    for (const image of await images.all()) {
      await image.scrollIntoViewIfNeeded();
      await expect(image).not.toHaveJSProperty('naturalWidth', 0);
    }
    await expect(secondPage.getByText(/^Registered/)).toHaveCount(label ? 1 : 0);
    await pressButton(secondPage, 'Back');
  }

  await camera.showImage(await renderTiltedIcon('bonfire'));
  await openScan(secondPage);

  await expect(getCandidates(secondPage)).toHaveAccessibleName(/^Camping gear, Garage › Rack B/);
});

test('delivers boxes moved to another Space, whose labels still scan', async ({
  page,
  secondPage,
  camera,
}) => {
  await openTab(page, 'Boxes');
  await openShowLabel(page, 'Christmas lights');
  await camera.showImage(await screenshotQrLabel(page));
  await pressButtons(page, 'Back', 'Back');

  await test.step('move two boxes to a new Space on the first device', async () => {
    await pressButtons(page, /switch Space/, 'New Space', 'Storage unit', 'Save');
    await page.getByText('No boxes yet').waitFor();
    await pressButton(page, 'Add Location');
    await fillField(page, 'Name', 'Left wall');
    await pressButtons(page, 'Save', /switch Space/);
    await page.getByRole('radio', { name: 'Maple Street' }).click();
    await pressButton(page, 'Select boxes');
    await page.getByRole('checkbox', { name: 'Christmas lights' }).click();
    await page.getByRole('checkbox', { name: 'Cables' }).click();
    await pressButton(page, 'Move');
    await page.getByRole('dialog').getByRole('radio', { name: 'Left wall' }).click();
    await pressButton(page, 'Move here');
  });

  await openTab(secondPage, 'Boxes');
  await pressButton(secondPage, /switch Space/);
  await secondPage.getByRole('radio', { name: /Storage unit.*2 boxes/ }).click({ timeout: 60_000 });
  await expect(secondPage.getByRole('button', { name: /^(Cables|Christmas lights)/ })).toHaveCount(
    2,
  );
  await openScan(secondPage);
  await expect(getCandidates(secondPage)).toHaveAccessibleName(/^Christmas lights, Left wall ›/);
});
