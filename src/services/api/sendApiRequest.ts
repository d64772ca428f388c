import type { ApiResult } from '@/lib/api/ApiResult';
import type { ApiError } from '@/lib/api/schemas';

import type { ApiRequest, ApiResponse, ApiTransport } from './ApiTransport';

const REQUEST_TIMEOUT_MS = 10_000;

function parseJsonBody(body: string): object | null {
  try {
    return JSON.parse(body);
  } catch {
    return null;
  }
}

function isApiError(body: Partial<ApiError> | null): body is ApiError {
  return typeof body?.code === 'string' && typeof body.message === 'string';
}

function toApiResult<Data>(response: ApiResponse): ApiResult<Data> {
  const body = parseJsonBody(response.body);
  if (response.status < 300 && body !== null) return { ok: true, data: body as Data };
  if (!isApiError(body)) return { ok: false, failure: { type: 'serverError' } };
  return { ok: false, failure: { type: response.status < 500 ? 'refused' : 'serverError', error: body } };
}

export async function sendApiRequest<Data>(
  transport: ApiTransport,
  request: Omit<ApiRequest, 'signal'>,
): Promise<ApiResult<Data>> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    return toApiResult(await transport.sendRequest({ ...request, signal: controller.signal }));
  } catch {
    return { ok: false, failure: { type: controller.signal.aborted ? 'timeout' : 'offline' } };
  } finally {
    clearTimeout(timer);
  }
}
