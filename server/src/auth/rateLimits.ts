import type { Request, RequestHandler } from 'express';
import ipaddr from 'ipaddr.js';

import type { AppDependencies } from '../dependencies.js';
import { DAY_MS, HOUR_MS } from '../durations.js';
import { createRateLimiter } from '../rateLimiter.js';

/**
 * Consumed in order, so that one client address cannot exhaust the limit of an email. With 5
 * attempts for each code, the last limit allows 150 attempts a day on one email.
 */
const CODE_RATE_LIMITS = [
  { name: 'hourlyCodesByClient', maxRequestCount: 10, windowMs: HOUR_MS, isPerAddress: true },
  { name: 'dailyCodesByClient', maxRequestCount: 20, windowMs: DAY_MS, isPerAddress: true },
  { name: 'dailyCodesByEmail', maxRequestCount: 30, windowMs: DAY_MS, isPerAddress: false },
];

/** An IPv6 client controls a whole /64 network, so the network is its key. */
function getAddressKey({ ip: address = '' }: Request): string {
  if (!ipaddr.isValid(address)) return address;
  return ipaddr.process(address).toByteArray().slice(0, 8).join('.');
}

export function createAddressRateLimit(dependencies: AppDependencies): RequestHandler {
  const limiter = createRateLimiter(dependencies, {
    name: 'signInByAddress',
    maxRequestCount: dependencies.config.SIGN_IN_LIMIT_PER_ADDRESS,
    windowMs: HOUR_MS,
  });

  return async (request, _response, next) => {
    await limiter.consumeRequest(getAddressKey(request));
    next();
  };
}

/** Limits the codes that are sent to one email. */
export function createCodeRateLimiter(dependencies: AppDependencies) {
  const limits = CODE_RATE_LIMITS.map((limit) => ({
    limiter: createRateLimiter(dependencies, limit),
    getKey: (request: Request, email: string) =>
      limit.isPerAddress ? `${email} ${getAddressKey(request)}` : email,
  }));

  return {
    async consumeRequest(request: Request, email: string): Promise<void> {
      for (const { limiter, getKey } of limits) {
        await limiter.consumeRequest(getKey(request, email));
      }
    },

    async refundRequest(request: Request, email: string): Promise<void> {
      for (const { limiter, getKey } of limits) {
        await limiter.refundRequest(getKey(request, email));
      }
    },
  };
}
