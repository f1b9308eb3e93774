import type { RequestHandler } from 'express';
import ipaddr from 'ipaddr.js';

import type { AppDependencies } from '../dependencies.js';
import { HOUR_MS } from '../durations.js';
import { createRateLimiter } from '../rateLimiter.js';

/** An IPv6 client controls a whole /64 network, so the network is its key. */
function getAddressKey(address: string): string {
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
    await limiter.consume(getAddressKey(request.ip ?? ''));
    next();
  };
}
