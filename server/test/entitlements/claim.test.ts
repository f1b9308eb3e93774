import { expect } from 'vitest';

import { DAY_MS } from '../../src/durations.js';
import { createFakeProof, expectError } from '../support/apiClient.js';
import { test } from '../support/fixtures.js';

async function hasPro(device) {
  const response = await device.http.get('/sync/pull?since=0');
  return response.ok;
}

test('grants Pro to every device of the account', async ({ server, clock }) => {
  const device = await server.signIn();
  const expiresAt = clock.now + DAY_MS;

  await device
    .claimEntitlement(createFakeProof({ expiresAt }))
    .expect(200, { productId: 'whichbox_pro_monthly', expiresAt });

  expect(await hasPro(await server.signIn(device.account.email))).toBe(true);
});

test('returns 422 for an expired subscription', async ({ server, clock }) => {
  const device = await server.signIn();

  const response = await device.claimEntitlement(createFakeProof({ expiresAt: clock.now }));

  expectError(response, 422, 'invalid_proof');
  expect(await hasPro(device)).toBe(false);
});

test('keeps Pro after an invalid claim', async ({ device }) => {
  const response = await device.claimEntitlement({ ...createFakeProof(), token: 'forged' });

  expectError(response, 422, 'invalid_proof');
  expect(await hasPro(device)).toBe(true);
});

test('restores Pro with the proof of a renewal', async ({ server, clock }) => {
  const device = await server.signIn();
  const claimOneDay = () =>
    device.claimEntitlement(
      createFakeProof({ purchaseId: 'subscription', expiresAt: clock.now + DAY_MS }),
    );
  await claimOneDay().expect(200);
  clock.now += 2 * DAY_MS;

  await claimOneDay().expect(200);

  expect(await hasPro(device)).toBe(true);
});

test('keeps Lifetime when a subscription claimed later expires', async ({ device, clock }) => {
  await device.claimEntitlement(createFakeProof({ expiresAt: clock.now + DAY_MS })).expect(200);

  clock.now += 2 * DAY_MS;

  expect(await hasPro(device)).toBe(true);
});

test.for([
  { product: 'Lifetime', expiresAt: 'never' },
  { product: 'a long subscription', expiresAt: Date.UTC(2100, 0, 1) },
])(
  'requires a current proof of $product after 7 days',
  async ({ expiresAt }, { server, clock }) => {
    const device = await server.signIn();
    await device.claimEntitlement(createFakeProof({ expiresAt })).expect(200);

    clock.now += 7 * DAY_MS;

    expect(await hasPro(device)).toBe(false);
  },
);

test('restarts the 7 days when the proof is verified again', async ({ server, clock }) => {
  const device = await server.signIn();
  const proof = createFakeProof();
  await device.claimEntitlement(proof).expect(200);
  clock.now += 7 * DAY_MS;

  await device.claimEntitlement(proof).expect(200, { productId: proof.productId, expiresAt: null });

  clock.now += 7 * DAY_MS - 1;
  expect(await hasPro(device)).toBe(true);
});

test('moves a purchase to the account that claims it last', async ({ server }) => {
  const [firstDevice, lastDevice] = [await server.signIn(), await server.signIn()];
  const proof = createFakeProof();
  await firstDevice.claimEntitlement(proof).expect(200);

  await lastDevice.claimEntitlement(proof).expect(200);

  expect([await hasPro(firstDevice), await hasPro(lastDevice)]).toEqual([false, true]);
});

test('returns 501 for a store without configuration', async ({ device }) => {
  const response = await device.claimEntitlement({ ...createFakeProof(), store: 'playStore' });

  expectError(response, 501, 'store_not_configured');
});

test('limits an account to 60 claims an hour', async ({ server }) => {
  const device = await server.signIn();
  await Promise.all(Array.from({ length: 60 }, () => device.claimEntitlement().expect(200)));

  expectError(await device.claimEntitlement(), 429, 'rate_limited');
});
