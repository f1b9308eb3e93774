import { openApp, reloadApp, setDevOptions } from './support/app';
import { pressButton } from './support/controls';
import { expect, test } from './support/test';

test('a purchase removes the box limit, also after a restart with the store unreachable', async ({
  page,
}) => {
  await openApp(page, { sample: 'free' });
  await pressButton(page, 'Add Box');
  await pressButton(page, 'Buy Annual');
  await pressButton(page, 'Continue');
  await expect(page.getByRole('heading', { name: 'New box' })).toBeVisible();

  await setDevOptions(page, { store: 'offline' });
  await reloadApp(page);
  await pressButton(page, 'Add Box');

  await expect(page.getByRole('heading', { name: 'New box' })).toBeVisible();
});
