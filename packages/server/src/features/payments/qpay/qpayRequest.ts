import * as z from 'zod';

export interface QpayRequest {
  method: 'GET' | 'POST' | 'DELETE';
  url: string;
  authorization: string;
  body?: object;
  signal: AbortSignal;
}

export class QpayError extends Error {
  constructor(
    readonly status: number,
    /** QPay's error code, or the JSON of its field errors. */
    readonly code: string,
  ) {
    super(`QPay returned status ${status}: ${code}`);
  }
}

const errorBodySchema = z.object({
  error: z.union([
    z.string(),
    z.looseObject({}).transform(fields => JSON.stringify(fields)),
  ]),
});

/** Returns the JSON body of a successful response. */
export async function sendQpayRequest({
  method,
  url,
  authorization,
  body,
  signal,
}: QpayRequest): Promise<unknown> {
  const response = await fetch(url, {
    method,
    headers: {
      authorization,
      ...(body && { 'content-type': 'application/json' }),
    },
    body: JSON.stringify(body),
    redirect: 'error',
    signal,
  });
  const text = await response.text();
  let responseBody: unknown;
  try {
    responseBody = JSON.parse(text || '{}');
  } catch {
    // A proxy's error page, which can have status 200.
    throw new QpayError(response.status, 'NON_JSON_BODY');
  }

  const errorCode = errorBodySchema.safeParse(responseBody).data?.error;
  if (!response.ok || errorCode)
    throw new QpayError(response.status, errorCode ?? 'UNKNOWN');
  return responseBody;
}
