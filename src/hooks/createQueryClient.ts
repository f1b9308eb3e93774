import { QueryClient } from '@tanstack/react-query';

/**
 * The defaults suit on-device data: react-query must not pause it offline, and an immediate retry
 * cannot fix a failed local read.
 */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always' },
    },
  });
}
