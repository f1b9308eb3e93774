import { JWT } from 'google-auth-library';

import type { ProductionConfig } from '../config.js';
import { createAppStoreVerifier } from './appStoreVerifier.js';
import { createPlayStoreVerifier } from './playStoreVerifier.js';
import type { PurchaseVerifiers } from './purchaseVerifier.js';

const PLAY_API_ORIGIN = 'https://androidpublisher.googleapis.com';
const PLAY_API_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const GOOGLE_TIMEOUT_MS = 10_000;

export function createPurchaseVerifiers(config: ProductionConfig): PurchaseVerifiers {
  const verifiers: PurchaseVerifiers = {};
  if (config.APP_STORE_ROOT_CERTIFICATE) {
    verifiers.appStore = createAppStoreVerifier(config.APP_STORE_ROOT_CERTIFICATE);
  }
  if (config.PLAY_STORE_SERVICE_ACCOUNT) {
    const authClient = new JWT({
      email: config.PLAY_STORE_SERVICE_ACCOUNT.client_email,
      key: config.PLAY_STORE_SERVICE_ACCOUNT.private_key,
      scopes: PLAY_API_SCOPE,
      transporterOptions: { timeout: GOOGLE_TIMEOUT_MS },
    });
    verifiers.playStore = createPlayStoreVerifier(authClient, PLAY_API_ORIGIN);
  }
  return verifiers;
}
