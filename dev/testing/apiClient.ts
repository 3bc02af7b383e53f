export interface ApiResponse<Body> {
  status: number;
  headers: Headers;
  body: Body;
}

export function getBodyOrThrow<Body>({
  status,
  body,
}: ApiResponse<Body>): Body {
  if (status !== 200)
    throw new Error(`request returned ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** Calls the API over HTTP as one shopper. Paths are relative to `/api`, and no status throws. */
export class ApiClient {
  constructor(
    readonly baseUrl: string,
    readonly token = '',
    /** The guest's or user's id. */
    readonly ownerKey = '',
  ) {}

  sendRequest(method: string, path: string, body?: unknown): Promise<Response> {
    const isJson = body !== undefined && !(body instanceof FormData);
    return fetch(`${this.baseUrl}/api${path}`, {
      method,
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
  }

  async requestJson<Body>(
    method: string,
    path: string,
    body?: unknown,
  ): Promise<ApiResponse<Body>> {
    const response = await this.sendRequest(method, path, body);
    const text = await response.text();
    return {
      status: response.status,
      headers: response.headers,
      body: JSON.parse(text || 'null'),
    };
  }

  get<Body>(path: string): Promise<ApiResponse<Body>> {
    return this.requestJson('GET', path);
  }

  post<Body>(path: string, body?: unknown): Promise<ApiResponse<Body>> {
    return this.requestJson('POST', path, body);
  }

  put<Body>(path: string, body?: unknown): Promise<ApiResponse<Body>> {
    return this.requestJson('PUT', path, body);
  }

  patch<Body>(path: string, body?: unknown): Promise<ApiResponse<Body>> {
    return this.requestJson('PATCH', path, body);
  }

  delete<Body>(path: string): Promise<ApiResponse<Body>> {
    return this.requestJson('DELETE', path);
  }

  /** Returns the same shopper on another replica. */
  withBaseUrl(baseUrl: string): ApiClient {
    return new ApiClient(baseUrl, this.token, this.ownerKey);
  }
}
