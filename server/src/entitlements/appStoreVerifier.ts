// @peculiar/x509 requires this polyfill to be loaded first.
import 'reflect-metadata';

import { BasicConstraintsExtension, X509Certificate } from '@peculiar/x509';
import { compactVerify, decodeJwt, decodeProtectedHeader, importX509 } from 'jose';
import { z } from 'zod';

import { ApiError } from '../apiError.js';
import { formatValidationError } from '../validation.js';
import {
  APPLICATION_ID,
  assertProof,
  type PurchaseVerifier,
  type VerifiedPurchase,
} from './purchaseVerifier.js';
import { LIFETIME_PRODUCT_ID, productIdSchema } from './schemas.js';

const APPLE_INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const APPLE_RECEIPT_SIGNER_OID = '1.2.840.113635.100.6.11.1';

const headerSchema = z.object({
  alg: z.literal('ES256'),
  x5c: z.tuple([z.base64(), z.base64(), z.base64()]),
});

const transactionSchema = z.object({
  bundleId: z.literal(APPLICATION_ID),
  // App Review buys in the sandbox with the production build.
  environment: z.enum(['Production', 'Sandbox']),
  productId: productIdSchema,
  originalTransactionId: z.string(),
  signedDate: z.int(),
  expiresDate: z.int().optional(),
  revocationDate: z.int().optional(),
});

async function isIssuedBy(certificate: X509Certificate, issuer: X509Certificate) {
  return (
    certificate.issuer === issuer.subject &&
    (await certificate.verify({ publicKey: issuer.publicKey, signatureOnly: true }))
  );
}

async function verifyCertificateChain(
  chain: [leaf: X509Certificate, intermediate: X509Certificate, root: X509Certificate],
  signedDate: Date,
): Promise<void> {
  const [leaf, intermediate, root] = chain;
  assertProof(
    (await isIssuedBy(intermediate, root)) && (await isIssuedBy(leaf, intermediate)),
    'x5c does not chain to the configured root certificate.',
  );
  assertProof(
    intermediate.getExtension(BasicConstraintsExtension)?.ca &&
      intermediate.getExtension(APPLE_INTERMEDIATE_OID),
    `The intermediate certificate is not a CA with OID ${APPLE_INTERMEDIATE_OID}.`,
  );
  assertProof(
    leaf.getExtension(APPLE_RECEIPT_SIGNER_OID),
    `The leaf certificate lacks OID ${APPLE_RECEIPT_SIGNER_OID}.`,
  );
  assertProof(
    chain.every(({ notBefore, notAfter }) => notBefore <= signedDate && signedDate <= notAfter),
    'A certificate is not valid at signedDate.',
  );
}

async function verifyTransaction(jws: string, root: X509Certificate): Promise<VerifiedPurchase> {
  const { alg, x5c } = headerSchema.parse(decodeProtectedHeader(jws));
  const leaf = new X509Certificate(x5c[0]);
  const intermediate = new X509Certificate(x5c[1]);
  await compactVerify(jws, await importX509(leaf.toString('pem'), alg), { algorithms: [alg] });

  const transaction = transactionSchema.parse(decodeJwt(jws));
  // x5c[2] is supplied by the client, so the configured root replaces it.
  await verifyCertificateChain([leaf, intermediate, root], new Date(transaction.signedDate));

  const { originalTransactionId, productId, expiresDate, revocationDate } = transaction;
  const expiresAt = productId === LIFETIME_PRODUCT_ID ? null : expiresDate;
  assertProof(revocationDate === undefined, 'The transaction was refunded or revoked.');
  assertProof(expiresAt !== undefined, 'The subscription has no expiresDate.');
  return { purchaseId: originalTransactionId, productId, expiresAt };
}

/** Verifies a StoreKit 2 transaction offline, against `rootCertificatePem` (Apple Root CA - G3). */
export function createAppStoreVerifier(rootCertificatePem: string): PurchaseVerifier {
  const root = new X509Certificate(rootCertificatePem);

  return {
    async verifyPurchase({ token }) {
      try {
        return await verifyTransaction(token, root);
      } catch (error) {
        if (error instanceof ApiError) throw error;
        // Verification does no I/O, so every failure is caused by the token.
        throw new ApiError(
          'invalid_proof',
          error instanceof z.ZodError
            ? formatValidationError(error)
            : 'The JWS is malformed or its signature is invalid.',
        );
      }
    },
  };
}
