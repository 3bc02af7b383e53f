import type { Address, AddressInput } from '@avdar/domain';

import { api, getPageItems } from '@app/api';

export const {
  useGetAddressesQuery,
  useCreateAddressMutation,
  useUpdateAddressMutation,
  useDeleteAddressMutation,
} = api.enhanceEndpoints({ addTagTypes: ['Addresses'] }).injectEndpoints({
  endpoints: build => ({
    /** The default address is first. */
    getAddresses: build.query<Address[], void>({
      query: () => ({ url: '/addresses', access: 'customer' }),
      transformResponse: getPageItems<Address>,
      providesTags: ['Addresses'],
      extraOptions: { persist: true },
    }),
    createAddress: build.mutation<Address, AddressInput & { id?: string }>({
      query: data => ({
        url: '/addresses',
        method: 'POST',
        data,
        access: 'customer',
      }),
      invalidatesTags: ['Addresses'],
    }),
    updateAddress: build.mutation<Address, AddressInput & { id: string }>({
      query: ({ id, ...data }) => ({
        url: `/addresses/${id}`,
        method: 'PUT',
        data,
        access: 'customer',
      }),
      invalidatesTags: ['Addresses'],
    }),
    deleteAddress: build.mutation<unknown, string>({
      query: id => ({
        url: `/addresses/${id}`,
        method: 'DELETE',
        access: 'customer',
      }),
      invalidatesTags: ['Addresses'],
    }),
  }),
});
