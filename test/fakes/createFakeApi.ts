import { API_ERROR_STATUSES } from '@/lib/api/constants';
import type { ApiError } from '@/lib/api/schemas';
import type { ApiRequest, ApiResponse, ApiTransport } from '@/services/api/ApiTransport';
import type { NetworkStatus } from '@/services/NetworkStatus';

import { APPROVED_ENTRIES, PARSED_INVITATION, PENDING_SUBMISSION, TRIBES } from '../factories/apiFixtures';

const DEFAULT_BODIES = {
  'POST /parse': PARSED_INVITATION,
  'GET /tribes': TRIBES,
  'GET /entries': APPROVED_ENTRIES,
  'POST /otp/send': { expiresInSeconds: 300, resendAfterSeconds: 60 },
  'POST /otp/verify': { submitToken: 'submit-token', statusToken: 'status-token' },
  'POST /entries': PENDING_SUBMISSION,
  'GET /submissions': [PENDING_SUBMISSION],
};
type Route = keyof typeof DEFAULT_BODIES;

export interface FakeApi extends ApiTransport {
  /** Returns the requests that reached the server, optionally of one route. */
  listRequests(route?: Route): ApiRequest[];
  /** Without `body`, restores the route's fixed response. */
  setResponse<Name extends Route>(route: Name, body?: (typeof DEFAULT_BODIES)[Name]): void;
  /** Responds with the status of the error's code: 500 for `internal_error`, 409 for `duplicate_entry`. */
  setError(route: Route, error: ApiError): void;
  /** Never responds, so that the request times out. */
  setUnresponsive(route: Route): void;
}

function getRoute({ method, path }: ApiRequest) {
  return `${method} ${path.split('?')[0]}` as Route;
}

export function createFakeApi(network: NetworkStatus): FakeApi {
  const requests: ApiRequest[] = [];
  const overrides = new Map<Route, ApiResponse | 'unresponsive'>();
  const toResponse = (status: number, body: unknown) => ({ status, body: JSON.stringify(body) });

  return {
    listRequests: (route) => requests.filter((request) => route === undefined || getRoute(request) === route),
    setResponse: (route, body = DEFAULT_BODIES[route]) => overrides.set(route, toResponse(200, body)),
    setError: (route, error) => overrides.set(route, toResponse(API_ERROR_STATUSES[error.code], error)),
    setUnresponsive: (route) => overrides.set(route, 'unresponsive'),

    async sendRequest(request) {
      if (!(await network.isOnline())) throw new TypeError('Network request failed');
      requests.push(request);
      const response = overrides.get(getRoute(request)) ?? toResponse(200, DEFAULT_BODIES[getRoute(request)]);
      if (response !== 'unresponsive') return response;
      return new Promise((_resolve, reject) => request.signal.addEventListener('abort', reject));
    },
  };
}
