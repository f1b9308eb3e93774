import type { PushRequest } from '../../../src/api/apiTypes';

export const PULL = 'GET /sync/pull';
export const PUSH = 'POST /sync/push';
export const UPLOAD = 'PUT /media/';
export const DOWNLOAD = 'GET /media/';
export const ANY_ROUTE = '';

/** Replaces a request. `forwardRequest` sends that request to the backend. */
export type Interceptor = (forwardRequest: () => Promise<Response>) => Promise<Response>;

export const dropRequest: Interceptor = () => Promise.reject(new TypeError('Connection refused'));

export const dropResponse: Interceptor = async (forwardRequest) => {
  await forwardRequest();
  throw new TypeError('Connection reset');
};

export function runBeforeRequest(action: () => Promise<unknown>): Interceptor {
  return (forwardRequest) => action().then(forwardRequest);
}

export function runBeforeResponse(action: () => Promise<unknown>): Interceptor {
  return (forwardRequest) => forwardRequest().finally(action);
}

/** One device's connection to the backend: it logs requests and injects faults. */
export function createTestTransport(backendFetch: typeof fetch) {
  let interceptions: { route: string; skipCount: number; interceptor: Interceptor }[] = [];

  const transport = {
    isOffline: false,
    /** The method and path of each request. */
    routes: [] as string[],
    pushes: [] as PushRequest[],

    /** Intercepts one request that starts with `route`, after letting `skipCount` of them pass. */
    interceptOnce(route: string, interceptor: Interceptor, skipCount = 0) {
      interceptions.push({ route, skipCount, interceptor });
    },

    reset() {
      interceptions = [];
      transport.routes = [];
      transport.pushes = [];
    },

    async fetch(input: RequestInfo | URL, init?: RequestInit): Promise<Response> {
      const request = new Request(input, init);
      const route = `${request.method} ${new URL(request.url).pathname}`;
      transport.routes.push(route);
      if (route === PUSH) transport.pushes.push(await request.clone().json());

      const forwardRequest = () => backendFetch(request);
      if (transport.isOffline) return dropRequest(forwardRequest);
      const match = interceptions.find((interception) => route.startsWith(interception.route));
      if (!match || match.skipCount-- > 0) return forwardRequest();
      interceptions = interceptions.filter((interception) => interception !== match);
      return match.interceptor(forwardRequest);
    },
  };
  return transport;
}
