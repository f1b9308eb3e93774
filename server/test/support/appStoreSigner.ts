import 'reflect-metadata';

import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { SignJWT } from 'jose';

import { DAY_MS } from '../../src/durations.js';

const ASN1_NULL = new Uint8Array([5, 0]);

export const CA_EXTENSION = new BasicConstraintsExtension(true);
export const INTERMEDIATE_EXTENSION = new Extension('1.2.840.113635.100.6.2.1', false, ASN1_NULL);
const LEAF_EXTENSION = new Extension('1.2.840.113635.100.6.11.1', false, ASN1_NULL);

/** The certificates are valid for one day on either side of it, so they have since expired. */
export const SIGNED_DATE = Date.UTC(2024, 5, 1);

export const TRANSACTION = {
  bundleId: 'app.whichbox',
  environment: 'Production',
  productId: 'whichbox_pro_annual',
  transactionId: '2000000000000002',
  originalTransactionId: '2000000000000001',
  signedDate: SIGNED_DATE,
  expiresDate: Date.UTC(2100, 0, 1),
};

async function issueCertificate({ subject, namedCurve, issuer, ...options }) {
  const keys = await crypto.subtle.generateKey({ name: 'ECDSA', namedCurve }, true, [
    'sign',
    'verify',
  ]);
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.certificate.subject ?? subject,
    publicKey: keys.publicKey,
    signingKey: (issuer ?? keys).privateKey,
    signingAlgorithm: { name: 'ECDSA', hash: 'SHA-384' },
    notBefore: new Date(SIGNED_DATE - DAY_MS),
    notAfter: new Date(SIGNED_DATE + DAY_MS),
    ...options,
  });
  return { certificate, privateKey: keys.privateKey };
}

/** Generates a chain with Apple's extensions. `overrides` changes the options of a certificate. */
export async function createAppStoreSigner(overrides = {}) {
  const root = await issueCertificate({
    subject: 'CN=Test Root',
    namedCurve: 'P-384',
    extensions: [CA_EXTENSION],
  });
  const intermediate = await issueCertificate({
    subject: 'CN=Test Intermediate',
    namedCurve: 'P-384',
    issuer: root,
    extensions: [CA_EXTENSION, INTERMEDIATE_EXTENSION],
    ...overrides.intermediate,
  });
  const leaf = await issueCertificate({
    subject: 'CN=Test Leaf',
    namedCurve: 'P-256',
    issuer: intermediate,
    extensions: [LEAF_EXTENSION],
    ...overrides.leaf,
  });
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));

  return {
    rootCertificate: root.certificate,
    x5c,
    signTransaction: (fields = {}, header = {}) =>
      new SignJWT({ ...TRANSACTION, ...fields })
        .setProtectedHeader({ alg: 'ES256', x5c, ...header })
        .sign(leaf.privateKey),
  };
}
