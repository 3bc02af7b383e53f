import type { GuestSession, SignInResult } from '@avdar/domain';

import type { SmsInbox } from '../fakes/smsInbox';
import { ApiClient, getBodyOrThrow } from './apiClient';

export async function createGuest(client: ApiClient): Promise<ApiClient> {
  const { body } = await client.post<GuestSession>('/auth/guest');
  return new ApiClient(client.baseUrl, body.token);
}

/** Signs in with the code that arrives in `sms`. A guest `client` brings its cart. */
export async function signIn(
  client: ApiClient,
  sms: SmsInbox,
  phone: string,
): Promise<ApiClient> {
  await client.post('/auth/request-code', { phone });
  const response = await client.post<SignInResult>('/auth/verify', {
    phone,
    code: sms.getLatestCode(phone),
  });
  const { token, user } = getBodyOrThrow(response);
  return new ApiClient(client.baseUrl, token, user.id);
}
