import { openApp, reloadApp } from './support/app';
import { expect, test } from './support/test';

test('loads the sample home from the dev menu', async ({ page }) => {
  await openApp(page, { menu: 'visible' });
  await expect(page.getByText('Create your first Space')).toBeVisible();

  await page.getByRole('button', { name: 'Dev menu' }).click();
  await page.getByRole('button', { name: 'home', exact: true }).click();

  await expect(page.getByText('Christmas lights')).toBeVisible();
});

test('keeps the sample data after a reload', async ({ page }) => {
  await openApp(page, { sample: 'free' });

  await reloadApp(page);

  await expect(page.getByText('Christmas lights')).toBeVisible();
});

test('adds a sample only once', async ({ page }) => {
  await openApp(page, { sample: 'free' });

  await openApp(page, { sample: 'free' });

  await expect(page.getByText(/5 of 5/)).toBeVisible();
});
