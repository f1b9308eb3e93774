import { z } from 'zod';

import { epochMillisecondsSchema } from '../validation.js';

export const LIFETIME_PRODUCT_ID = 'whichbox_pro_lifetime';

export const productIdSchema = z
  .enum(['whichbox_pro_monthly', 'whichbox_pro_annual', LIFETIME_PRODUCT_ID])
  .meta({ id: 'ProductId' });

export const purchaseProofSchema = z
  .object({
    store: z.enum(['appStore', 'playStore']),
    productId: productIdSchema,
    token: z
      .string()
      .min(1)
      .max(20_000)
      .describe('App Store: the JWS of the transaction. Google Play: the purchase token.'),
  })
  .meta({ id: 'PurchaseProof' });

export const entitlementSchema = z
  .object({
    productId: productIdSchema,
    expiresAt: epochMillisecondsSchema
      .nullable()
      .describe('Epoch milliseconds. Null for Lifetime.'),
  })
  .meta({ id: 'Entitlement' });

export type ProductId = z.infer<typeof productIdSchema>;
export type PurchaseProof = z.infer<typeof purchaseProofSchema>;
export type Store = PurchaseProof['store'];
export type Entitlement = z.infer<typeof entitlementSchema>;
