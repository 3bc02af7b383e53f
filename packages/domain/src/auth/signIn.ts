import * as z from 'zod';

import { cartAdjustmentSchema } from '../cart';
import { phoneSchema } from '../common';
import { userSchema } from './user';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_SECONDS = 300;
export const MAX_SIGN_IN_ATTEMPTS = 5;
export const CODE_RESEND_DELAY_SECONDS = 60;

export const guestSessionSchema = z.object({ token: z.string() });
export type GuestSession = z.infer<typeof guestSessionSchema>;

export const codeRequestSchema = z.object({ phone: phoneSchema });
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const codeVerificationSchema = codeRequestSchema.extend({
  code: z
    .string()
    .max(40)
    .overwrite(code => code.replace(/[\s-]/g, ''))
    .length(SIGN_IN_CODE_LENGTH)
    .regex(/^\d+$/),
});
export type CodeVerification = z.infer<typeof codeVerificationSchema>;

export const signInResultSchema = z.object({
  token: z.string(),
  user: userSchema,
  cartAdjustments: z.array(cartAdjustmentSchema),
});
export type SignInResult = z.infer<typeof signInResultSchema>;
