import type { Settings } from '../../settings';

const GATEWAY_TIMEOUT_MS = 60_000;

export interface SmsSender {
  /** Resolves once the gateway has accepted the message. `phone` is in E.164 form. */
  send(phone: string, text: string): Promise<void>;
}

/** Posts `{phone, text}` as JSON to the operator's gateway. */
export function createSmsGatewayClient({
  url,
  token,
}: Settings['smsGateway']): SmsSender {
  return {
    async send(phone, text) {
      const response = await fetch(url, {
        method: 'POST',
        headers: {
          'content-type': 'application/json',
          ...(token && { authorization: `Bearer ${token}` }),
        },
        body: JSON.stringify({ phone, text }),
        redirect: 'error',
        signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
      });
      await response.body?.cancel();
      // A proxy's maintenance or login page arrives as HTML with status 200.
      const contentType = response.headers.get('content-type');
      if (!response.ok || contentType?.startsWith('text/html')) {
        throw new Error(
          `SMS gateway returned status ${response.status}, content type ${contentType}`,
        );
      }
    },
  };
}
