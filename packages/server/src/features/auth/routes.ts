import * as z from 'zod';

import {
  codeRequestSchema,
  codeVerificationSchema,
  guestSessionSchema,
  signInResultSchema,
} from '@avdar/domain';

import type { Api, ServerContext } from '../../context';
import { getShopper } from '../../http/access';
import { getClientKey } from '../../http/clientRateLimit';
import { createCodeSender } from './codeSender';
import { createSession } from './sessions';
import { signIn } from './signIn';

export function registerAuthRoutes(api: Api, context: ServerContext): void {
  const { database, sessions } = context;
  const codeSender = createCodeSender(context);

  api.post(
    '/auth/guest',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Create a guest token',
        response: { 200: guestSessionSchema },
      },
    },
    async () => ({ token: (await createSession(database, null)).token }),
  );

  api.post(
    '/auth/request-code',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Send a sign-in code by SMS',
        body: codeRequestSchema,
        response: { 200: z.object({}) },
      },
    },
    async request => {
      await codeSender.sendCode(request.body.phone, getClientKey(request));
      return {};
    },
  );

  api.post(
    '/auth/verify',
    {
      config: { access: 'optional' },
      schema: {
        summary: 'Sign in with a code; a guest token merges its cart',
        body: codeVerificationSchema,
        response: { 200: signInResultSchema },
      },
    },
    async ({ body, shopper }) => {
      const result = await signIn(
        database,
        body,
        shopper?.userId ? null : shopper,
      );
      await codeSender.resetPhoneLimits(body.phone);
      return result;
    },
  );

  api.post(
    '/auth/sign-out',
    {
      config: { access: 'shopper' },
      schema: {
        summary: 'Revoke the bearer token',
        response: { 200: z.object({}) },
      },
    },
    async request => {
      await sessions.revokeSession(getShopper(request).tokenHash);
      return {};
    },
  );
}
