import type {
  CodeRequest,
  CodeVerification,
  SignInResult,
  User,
  UserUpdate,
} from '@avdar/domain';

import { api } from '@app/api';

export const {
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useUpdateUserMutation,
  useDeleteAccountMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    requestCode: build.mutation<unknown, CodeRequest>({
      query: data => ({
        url: '/auth/request-code',
        method: 'POST',
        data,
        access: 'public',
      }),
    }),
    verifyCode: build.mutation<SignInResult, CodeVerification>({
      // With a guest token, the server accepts the same code again after a lost response.
      query: data => ({
        url: '/auth/verify',
        method: 'POST',
        data,
        access: 'shopper',
      }),
    }),
    updateUser: build.mutation<User, UserUpdate>({
      query: data => ({
        url: '/me',
        method: 'PATCH',
        data,
        access: 'customer',
      }),
    }),
    deleteAccount: build.mutation<unknown, void>({
      query: () => ({ url: '/me', method: 'DELETE', access: 'customer' }),
    }),
  }),
});
