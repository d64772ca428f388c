export interface ApiRequest {
  method: 'GET' | 'POST';
  /** With the query string. */
  path: string;
  headers: Record<string, string>;
  body?: string;
  signal: AbortSignal;
}

export interface ApiResponse {
  status: number;
  body: string;
}

export interface ApiTransport {
  /** Rejects if the server cannot be reached or `signal` aborts. */
  sendRequest(request: ApiRequest): Promise<ApiResponse>;
}

export function createHttpTransport(baseUrl: string): ApiTransport {
  return {
    async sendRequest({ path, ...requestInit }) {
      const response = await fetch(baseUrl.replace(/\/$/, '') + path, requestInit);
      return { status: response.status, body: await response.text() };
    },
  };
}
