import type {
  CodeRequest,
  CodeVerification,
  SignInResult,
  User,
  UserUpdate,
} from '@avdar/domain';

import { api, sendRequest } from '@app/api';
import { syncCart } from '@app/features/cart';
import type { AppDispatch } from '@app/redux';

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
      async queryFn(data, queryApi) {
        const dispatch = queryApi.dispatch as AppDispatch;
        // Queued edits must arrive first to be part of the merge and its stock cap.
        await dispatch(syncCart());
        // With a guest token, the server accepts the same code again after a lost response.
        return dispatch(
          sendRequest<SignInResult>({
            url: '/auth/verify',
            method: 'POST',
            data,
            access: 'shopper',
          }),
        );
      },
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
