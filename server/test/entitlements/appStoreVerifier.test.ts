import { UnsecuredJWT } from 'jose';
import { expect, test } from 'vitest';

import { createAppStoreVerifier } from '../../src/entitlements/appStoreVerifier.js';
import {
  CA_EXTENSION,
  createAppStoreSigner,
  INTERMEDIATE_EXTENSION,
  SIGNED_DATE,
  TRANSACTION,
} from '../support/appStoreSigner.js';

const trustedSigner = await createAppStoreSigner();
const untrustedSigner = await createAppStoreSigner();

function verifyToken(token, { rootCertificate } = trustedSigner) {
  const proof = { store: 'appStore', productId: 'whichbox_pro_lifetime', token };
  return createAppStoreVerifier(rootCertificate.toString('pem')).verifyPurchase(proof);
}

async function expectInvalidProof(verification, expectedMessage) {
  await expect(verification).rejects.toMatchObject({
    code: 'invalid_proof',
    message: expect.stringContaining(expectedMessage),
  });
}

test.for(['Production', 'Sandbox'])(
  'returns the signed product of a %s transaction, not the claimed one',
  async (environment) => {
    const token = await trustedSigner.signTransaction({ environment });

    expect(await verifyToken(token)).toEqual({
      purchaseId: TRANSACTION.originalTransactionId,
      productId: 'whichbox_pro_annual',
      expiresAt: TRANSACTION.expiresDate,
    });
  },
);

test('accepts Lifetime without an expiresDate', async () => {
  const productId = 'whichbox_pro_lifetime';
  const token = await trustedSigner.signTransaction({ productId, expiresDate: undefined });

  expect(await verifyToken(token)).toMatchObject({ productId, expiresAt: null });
});

test.for([
  [{ bundleId: 'com.example.other' }, 'bundleId'],
  [{ productId: 'other_product' }, 'productId'],
  [{ environment: 'Xcode' }, 'environment'],
  [{ revocationDate: SIGNED_DATE }, 'revoked'],
  [{ expiresDate: undefined }, 'expiresDate'],
])('rejects a transaction with %o', async ([fields, expectedMessage]) => {
  const token = await trustedSigner.signTransaction(fields);

  await expectInvalidProof(verifyToken(token), expectedMessage);
});

test.for([
  ['its own root', untrustedSigner.x5c],
  ['the trusted root', [...untrustedSigner.x5c.slice(0, 2), trustedSigner.x5c[2]]],
  ['the trusted intermediate', [untrustedSigner.x5c[0], ...trustedSigner.x5c.slice(1)]],
])('rejects a forged chain that presents %s', async ([, x5c]) => {
  const token = await untrustedSigner.signTransaction({}, { x5c });

  await expectInvalidProof(verifyToken(token), 'configured root');
});

test('rejects the trusted chain with a signature of another key', async () => {
  const token = await untrustedSigner.signTransaction({}, { x5c: trustedSigner.x5c });

  await expectInvalidProof(verifyToken(token), 'signature');
});

test('rejects a modified payload', async () => {
  const [header, , signature] = (await trustedSigner.signTransaction({ expiresDate: 1 })).split(
    '.',
  );
  const payload = Buffer.from(JSON.stringify(TRANSACTION)).toString('base64url');

  await expectInvalidProof(verifyToken(`${header}.${payload}.${signature}`), 'signature');
});

test('rejects a chain of two certificates', async () => {
  const token = await trustedSigner.signTransaction({}, { x5c: trustedSigner.x5c.slice(0, 2) });

  await expectInvalidProof(verifyToken(token), 'x5c');
});

test('rejects an unsigned token', async () => {
  await expectInvalidProof(verifyToken(new UnsecuredJWT(TRANSACTION).encode()), 'alg');
});

test('rejects a token that is not a JWS', async () => {
  await expectInvalidProof(verifyToken('fake:1:whichbox_pro_lifetime:never'), 'malformed');
});

test.for([
  ['a leaf without its OID', { leaf: { extensions: [] } }, 'leaf'],
  [
    'an intermediate without its OID',
    { intermediate: { extensions: [CA_EXTENSION] } },
    'intermediate',
  ],
  [
    'an intermediate that is not a CA',
    { intermediate: { extensions: [INTERMEDIATE_EXTENSION] } },
    'intermediate',
  ],
  ['an expired leaf', { leaf: { notAfter: new Date(SIGNED_DATE - 1000) } }, 'signedDate'],
  [
    'an intermediate that is not yet valid',
    { intermediate: { notBefore: new Date(SIGNED_DATE + 1000) } },
    'signedDate',
  ],
])('rejects %s', async ([, overrides, expectedMessage]) => {
  const signer = await createAppStoreSigner(overrides);

  await expectInvalidProof(verifyToken(await signer.signTransaction(), signer), expectedMessage);
});
