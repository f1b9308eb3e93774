import { createServer } from 'node:http';

import { OAuth2Client } from 'google-auth-library';
import { describe, expect, onTestFinished, test } from 'vitest';

import { createPlayStoreVerifier } from '../../src/entitlements/playStoreVerifier.js';
import { listenOnLoopback, LOOPBACK_ADDRESS } from '../support/resources.js';

const PURCHASES_PATH = '/androidpublisher/v3/applications/app.whichbox/purchases';
const TOKEN = 'abcdefgh.AO-J1Oy_token';
const ANNUAL_PROOF = { store: 'playStore', productId: 'whichbox_pro_annual', token: TOKEN };
const LIFETIME_PROOF = { ...ANNUAL_PROOF, productId: 'whichbox_pro_lifetime' };
const INVALID_PROOF = { code: 'invalid_proof' };

const SUBSCRIPTION = {
  subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
  lineItems: [{ productId: 'whichbox_pro_monthly', expiryTime: '2100-01-01T00:00:00.123456789Z' }],
};

/** Starts a double of the Google Play Developer API that gives every request the same response. */
async function startPlayApi(body, status = 200) {
  const requests = [];
  const server = createServer((request, response) => {
    requests.push({ url: request.url, authorization: request.headers.authorization });
    response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
  });
  const origin = `http://${LOOPBACK_ADDRESS}:${await listenOnLoopback(server)}`;
  onTestFinished(() => void server.close());

  const authClient = new OAuth2Client({
    credentials: { access_token: 'access-token' },
    transporterOptions: { noProxy: [origin] },
  });
  return { requests, verifier: createPlayStoreVerifier(authClient, origin) };
}

describe('subscriptions', () => {
  test.for(['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'])(
    'grants the product that Google reports in state %s',
    async (state) => {
      const { verifier } = await startPlayApi({
        ...SUBSCRIPTION,
        subscriptionState: `SUBSCRIPTION_STATE_${state}`,
      });

      expect(await verifier.verifyPurchase(ANNUAL_PROOF)).toEqual({
        purchaseId: TOKEN,
        productId: 'whichbox_pro_monthly',
        expiresAt: Date.UTC(2100, 0, 1) + 123,
      });
    },
  );

  test.for(['PENDING', 'PAUSED', 'ON_HOLD', 'EXPIRED', 'PENDING_PURCHASE_CANCELED'])(
    'rejects state %s',
    async (state) => {
      const { verifier } = await startPlayApi({
        ...SUBSCRIPTION,
        subscriptionState: `SUBSCRIPTION_STATE_${state}`,
      });

      await expect(verifier.verifyPurchase(ANNUAL_PROOF)).rejects.toMatchObject(INVALID_PROOF);
    },
  );

  test('rejects an unknown product', async () => {
    const lineItems = [{ ...SUBSCRIPTION.lineItems[0], productId: 'other_product' }];
    const { verifier } = await startPlayApi({ ...SUBSCRIPTION, lineItems });

    await expect(verifier.verifyPurchase(ANNUAL_PROOF)).rejects.toMatchObject(INVALID_PROOF);
  });

  test('grants the line item that expires last', async () => {
    const lineItems = [
      { productId: 'whichbox_pro_annual' },
      { productId: 'whichbox_pro_annual', expiryTime: '2024-01-01T00:00:00Z' },
      ...SUBSCRIPTION.lineItems,
    ];
    const { verifier } = await startPlayApi({ ...SUBSCRIPTION, lineItems });

    expect(await verifier.verifyPurchase(ANNUAL_PROOF)).toMatchObject({
      productId: 'whichbox_pro_monthly',
    });
  });
});

describe('Lifetime', () => {
  test('grants a completed purchase', async () => {
    const { verifier } = await startPlayApi({ purchaseState: 0 });

    expect(await verifier.verifyPurchase(LIFETIME_PROOF)).toEqual({
      purchaseId: TOKEN,
      productId: 'whichbox_pro_lifetime',
      expiresAt: null,
    });
  });

  test.for([
    { purchaseState: 1 },
    { purchaseState: 2 },
    {},
    { purchaseState: 0, productId: 'other_product' },
  ])('rejects %o', async (purchase) => {
    const { verifier } = await startPlayApi(purchase);

    await expect(verifier.verifyPurchase(LIFETIME_PROOF)).rejects.toMatchObject(INVALID_PROOF);
  });
});

test.for([
  ['subscriptionsv2', ANNUAL_PROOF],
  ['products/whichbox_pro_lifetime', LIFETIME_PROOF],
])('requests %s of this app with an escaped token', async ([resourcePath, proof]) => {
  const { verifier, requests } = await startPlayApi({ ...SUBSCRIPTION, purchaseState: 0 });

  await verifier.verifyPurchase({ ...proof, token: '../a?b' });

  expect(requests).toEqual([
    {
      url: `${PURCHASES_PATH}/${resourcePath}/tokens/..%2Fa%3Fb`,
      authorization: 'Bearer access-token',
    },
  ]);
});

test.for(['.', '..', 'a b', '\ud83d'])('rejects the token %j without a request', async (token) => {
  const { verifier, requests } = await startPlayApi(SUBSCRIPTION);

  await expect(verifier.verifyPurchase({ ...ANNUAL_PROOF, token })).rejects.toMatchObject(
    INVALID_PROOF,
  );
  expect(requests).toEqual([]);
});

test.for([
  { cause: 'the token of another app', status: 400, code: 'invalid_proof' },
  { cause: 'a forged token', status: 404, code: 'invalid_proof' },
  { cause: 'a token that expired long ago', status: 410, code: 'invalid_proof' },
  { cause: 'an unauthorised service account', status: 401, code: 'service_unavailable' },
  { cause: 'an outage', status: 503, code: 'service_unavailable' },
])('reports $cause ($status) as $code', async ({ status, code }) => {
  const { verifier } = await startPlayApi({ error: { code: status } }, status);

  await expect(verifier.verifyPurchase(ANNUAL_PROOF)).rejects.toMatchObject({ code });
});
