import { screen } from '@testing-library/react-native';
import { pressButtons, pressControl } from '../../support/controls';
import { openSettings, openSyncedSettings, signIn, toggleSync } from './support';

const OTHER_EMAIL = 'grace@example.com';

async function signOut(user) {
  await pressButtons(/^Account/, 'Sign out');
  await user.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  await screen.findByText('Sign in to sync');
  await pressButtons('Back');
}

async function enableSyncAsOtherAccount() {
  const app = await openSyncedSettings();
  await signOut(app.user);
  await toggleSync(true);
  await signIn(app.cloud, OTHER_EMAIL);
  await screen.findByText(/ada@example\.com.*grace@example\.com/);
  return app;
}

test('keeps the boxes after signing out', async () => {
  const { user, services } = await openSyncedSettings();

  await signOut(user);
  await pressControl('tab', 'Boxes');

  expect(await screen.findByText('Camping gear')).toBeOnTheScreen();
  expect(await services.tokenStorage.getToken()).toBeNull();
});

test('uploads nothing to another account when the confirmation is cancelled', async () => {
  const { cloud } = await enableSyncAsOtherAccount();

  await pressButtons('Cancel');

  expect(await screen.findByText('Off')).toBeOnTheScreen();
  expect(cloud.listRecords(OTHER_EMAIL)).toEqual([]);
});

test('uploads to another account once confirmed', async () => {
  const { cloud, boxId } = await enableSyncAsOtherAccount();

  await pressButtons('Upload and sync');
  await screen.findByText(/^Up to date/);

  expect(cloud.listRecords(OTHER_EMAIL)).toContainEqual(expect.objectContaining({ id: boxId }));
});

test('deletes the account without Pro', async () => {
  const { cloud } = await openSettings({ entitlement: 'free', session: 'signedIn' });

  await pressButtons(/^Account/, 'Delete account', 'Delete');

  expect(await screen.findByText('Account deleted')).toBeOnTheScreen();
  expect(cloud.getAccount()).toBeUndefined();
});

test('deletes the cloud copy without Pro', async () => {
  const { cloud } = await openSettings({ entitlement: 'free', session: 'signedIn' });

  await pressButtons('Delete cloud copy', 'Delete');

  expect(await screen.findByText('Off · cloud copy deleted')).toBeOnTheScreen();
  expect(cloud.listRecords()).toEqual([]);
});

test('sends no request when deleting the cloud copy is cancelled', async () => {
  const { transport } = await openSettings({ session: 'signedIn' });

  await pressButtons('Delete cloud copy', 'Cancel');

  expect(transport.routes).toEqual([]);
});

test('reports a cloud copy that could not be deleted', async () => {
  const { cloud } = await openSettings({ session: 'signedIn' });
  cloud.setFault('serverError');

  await pressButtons('Delete cloud copy', 'Delete');

  expect(await screen.findByText(/^The server had a problem/)).toBeOnTheScreen();
});
