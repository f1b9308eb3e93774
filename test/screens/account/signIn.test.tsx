import { screen } from '@testing-library/react-native';
import { renderApp } from '../../renderApp';
import { fillField, pressButtons, pressControl } from '../../support/controls';
import { respondWithRateLimit } from '../../support/respondWithRateLimit';
import { EMAIL } from '../../sync/support/testCloud';
import { openSettings, signIn, submitCode, submitEmail } from './support';

async function openEmailStep() {
  const app = await openSettings();
  await pressButtons(/^Account/);
  return app;
}

async function openCodeStep() {
  const app = await openEmailStep();
  await submitEmail();
  await screen.findByText('Check your email');
  return { ...app, code: await app.cloud.readSignInCode(EMAIL) };
}

test('signs in with the emailed code and stores the token', async () => {
  const { cloud, services } = await openEmailStep();

  await signIn(cloud);

  expect(await screen.findByText('Signed in')).toBeOnTheScreen();
  expect(await services.tokenStorage.getToken()).toEqual(expect.any(String));
});

test('rejects a malformed email without a request', async () => {
  const { transport } = await openEmailStep();

  await submitEmail('ada.example.com');

  expect(await screen.findByText(/^Enter an email address/)).toBeOnTheScreen();
  expect(transport.routes).toEqual([]);
});

test('trims and lower-cases the email', async () => {
  await openEmailStep();

  await submitEmail(' Ada@Example.com ');

  expect(await screen.findByText(`We sent a 6-digit code to ${EMAIL}`)).toBeOnTheScreen();
});

test('retries the code request after the server was unreachable', async () => {
  const { transport } = await openEmailStep();
  transport.isOffline = true;
  await submitEmail();
  await screen.findByText(/^Couldn’t reach the server/);

  transport.isOffline = false;
  await pressButtons('Retry');

  expect(await screen.findByText('Check your email')).toBeOnTheScreen();
});

test('explains a rate limit', async () => {
  const { transport } = await openEmailStep();
  transport.interceptOnce('POST /auth/request', respondWithRateLimit);

  await submitEmail();

  expect(await screen.findByText(/^Too many sign-in attempts/)).toBeOnTheScreen();
});

test('accepts a code pasted with spaces and words', async () => {
  const { code } = await openCodeStep();

  await fillField('Code', `Your code: ${code.slice(0, 3)} ${code.slice(3)}`);

  expect(await screen.findByText('Signed in')).toBeOnTheScreen();
});

test('shows "Code not accepted" for an expired code and clears the field', async () => {
  const { cloud } = await openCodeStep();
  cloud.advanceTime(11 * 60_000);

  await submitCode(cloud);

  expect(await screen.findByText('Code not accepted')).toBeOnTheScreen();
  expect(screen.getByLabelText('Code')).toHaveDisplayValue('');
});

test('keeps the code for Retry when the server is unreachable', async () => {
  const { cloud, transport } = await openCodeStep();
  transport.isOffline = true;
  await submitCode(cloud);
  await screen.findByText(/^Couldn’t reach the server/);

  transport.isOffline = false;
  await pressButtons('Retry');

  expect(await screen.findByText('Signed in')).toBeOnTheScreen();
});

test('offers to resend the code only after the countdown', async () => {
  const { cloud, transport } = await openCodeStep();
  expect(screen.getByText('Resend code in 30 s')).toBeOnTheScreen();

  cloud.advanceTime(30_000);
  await pressButtons('Resend code');

  expect(await screen.findByText('Resend code in 30 s')).toBeOnTheScreen();
  expect(transport.routes).toEqual(['POST /auth/request', 'POST /auth/request']);
});

test('returns to the entered email to correct it', async () => {
  await openCodeStep();

  await pressButtons('Use another email');

  expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
});

test('says that sync is unavailable in a build without a server address', async () => {
  await renderApp({ services: { apiBaseUrl: '' } });
  await pressControl('tab', 'Settings');
  expect(screen.queryByRole('switch', { name: 'Sync' })).toBeNull();

  await pressButtons(/^Account/);

  expect(await screen.findByText(/built without a sync server/)).toBeOnTheScreen();
});
