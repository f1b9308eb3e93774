import { randomUUID } from 'node:crypto';
import { request as sendHttpRequest } from 'node:http';

import supertest from 'supertest';
import { expect } from 'vitest';

export function createFakeProof({ purchaseId = randomUUID(), expiresAt = 'never' } = {}) {
  const productId = expiresAt === 'never' ? 'whichbox_pro_lifetime' : 'whichbox_pro_monthly';
  return { store: 'appStore', productId, token: `fake:${purchaseId}:${productId}:${expiresAt}` };
}

export function expectError(response, status, code) {
  expect({ status: response.status, body: response.body }).toEqual({
    status,
    body: { error: { code, message: expect.any(String) } },
  });
}

/** A signed-in client of the server at `baseUrl`. */
export function createDevice(baseUrl, { token, account }) {
  const headers = { Authorization: `Bearer ${token}`, 'X-Sync-Epoch': account.syncEpoch };
  const http = supertest.agent(baseUrl).set(headers);

  return {
    token,
    account,
    http,

    async push(...records) {
      const response = await http.post('/sync/push').send({ records }).expect(200);
      return response.body.results;
    },

    async pull(query = {}) {
      const response = await http
        .get('/sync/pull')
        .query({ since: 0, ...query })
        .expect(200);
      return response.body;
    },

    async pullAllRecords() {
      const records = [];
      let page = { cursor: 0, purgedThrough: 0, hasMore: true };
      while (page.hasMore) {
        page = await this.pull({ since: page.cursor, purgedThrough: page.purgedThrough });
        records.push(...page.records);
      }
      return records;
    },

    claimEntitlement: (proof = createFakeProof()) => http.put('/entitlement').send(proof),
    uploadMedia: (mediaId, bytes) => http.put(`/media/${mediaId}`).type('image/jpeg').send(bytes),
    downloadMedia: (mediaId) => http.get(`/media/${mediaId}`),

    /** Returns an upload request whose body the caller writes. */
    startUpload: (mediaId, extraHeaders) =>
      sendHttpRequest(`${baseUrl}/media/${mediaId}`, {
        method: 'PUT',
        headers: { ...headers, 'Content-Type': 'image/jpeg', ...extraHeaders },
      }),
  };
}

/** A client without a session. `readSignInCode(email)` returns the last code sent. */
export function createApiClient(baseUrl, readSignInCode) {
  const http = supertest(baseUrl);

  return {
    baseUrl,
    http,

    async requestSignInCode(email) {
      await http.post('/auth/request').send({ email }).expect(204);
      return readSignInCode(email.trim().toLowerCase());
    },

    verifySignInCode: (email, code) => http.post('/auth/verify').send({ email, code }),

    async signIn(email = `${randomUUID()}@example.com`) {
      const code = await this.requestSignInCode(email);
      const response = await this.verifySignInCode(email, code).expect(200);
      return createDevice(baseUrl, response.body);
    },

    async signInWithPro(email) {
      const device = await this.signIn(email);
      await device.claimEntitlement().expect(200);
      return device;
    },
  };
}
