import { randomUUID } from 'node:crypto';

import * as z from 'zod';

import {
  addressInputSchema,
  addressSchema,
  createPageSchema,
  newAddressSchema,
  uuidSchema,
} from '@avdar/domain';

import type { Feature } from '../../context';
import { getUserId } from '../../http/access';
import { createSinglePage } from '../../http/cursor';
import { deleteAddress, listAddresses, saveAddress } from './addresses';

const config = { access: 'customer' } as const;
const params = z.object({ id: uuidSchema });

export const registerAddressesFeature: Feature = (api, { database }) => {
  api.get(
    '/addresses',
    {
      config,
      schema: {
        summary: 'List saved addresses, the default first',
        response: { 200: createPageSchema(addressSchema) },
      },
    },
    async request =>
      createSinglePage(await listAddresses(database, getUserId(request))),
  );

  api.post(
    '/addresses',
    {
      config,
      schema: {
        summary: 'Save an address',
        body: newAddressSchema,
        response: { 200: addressSchema },
      },
    },
    request =>
      saveAddress(
        database,
        { id: randomUUID(), ...request.body, userId: getUserId(request) },
        { mustExist: false },
      ),
  );

  api.put(
    '/addresses/:id',
    {
      config,
      schema: {
        summary: 'Replace an address',
        params,
        body: addressInputSchema,
        response: { 200: addressSchema },
      },
    },
    request =>
      saveAddress(
        database,
        { ...request.body, id: request.params.id, userId: getUserId(request) },
        { mustExist: true },
      ),
  );

  api.delete(
    '/addresses/:id',
    {
      config,
      schema: {
        summary: 'Delete an address',
        params,
        response: { 200: z.object({}) },
      },
    },
    async request => {
      await deleteAddress(database, getUserId(request), request.params.id);
      return {};
    },
  );
};
