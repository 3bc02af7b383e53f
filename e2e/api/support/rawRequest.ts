import { once } from 'node:events';
import http, {
  type IncomingHttpHeaders,
  type IncomingMessage,
} from 'node:http';
import { text } from 'node:stream/consumers';

import { errorResponseSchema } from '@avdar/domain';

export interface RawRequest {
  method?: string;
  path: string;
  headers?: Record<string, string>;
  body?: string | Buffer;
}

interface RawResponse {
  status: number;
  headers: IncomingHttpHeaders;
  body: string;
}

/** Unlike `fetch`, this neither normalizes the path nor refuses unusual headers. */
export async function sendRawRequest(
  baseUrl: string,
  { body = '', headers, ...options }: RawRequest,
): Promise<RawResponse> {
  const request = http.request(baseUrl, {
    ...options,
    headers: { 'content-length': Buffer.byteLength(body), ...headers },
  });
  const [response] = (await once(request.end(body), 'response')) as [
    IncomingMessage,
  ];
  // The server may close the connection while the rest of a refused request is being written.
  request.on('error', () => {});
  return {
    status: response.statusCode!,
    headers: response.headers,
    body: await text(response),
  };
}

/** Returns why `response` is not an acceptable answer to bad input, or null. */
export function describeViolation({
  status,
  headers,
  body,
}: RawResponse): string | null {
  if (status >= 500) return `server error ${status}`;
  if (status < 400) return null;
  const hasErrorFormat =
    headers['content-type']?.startsWith('application/json') &&
    errorResponseSchema.safeParse(JSON.parse(body)).success;
  return hasErrorFormat
    ? null
    : `status ${status} without the error format: ${body.slice(0, 80)}`;
}
