import { openApp, reloadApp, setDevOptions } from './support/app';
import { expect, test } from './support/test';

test('a purchase lifts the box limit, also after a restart with the store unreachable', async ({
  page,
}) => {
  await openApp(page, { sample: 'free' });
  await page.getByRole('button', { name: 'Add Box' }).click();
  await page.getByRole('button', { name: 'Buy Annual' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByRole('heading', { name: 'New box' })).toBeVisible();

  await setDevOptions(page, { store: 'offline' });
  await reloadApp(page);
  await page.getByRole('button', { name: 'Add Box' }).click();

  await expect(page.getByRole('heading', { name: 'New box' })).toBeVisible();
});
