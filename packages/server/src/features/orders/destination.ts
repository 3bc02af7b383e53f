import type { Database } from '@avdar/database';
import {
  type DeliveryAddress,
  type DeliveryZone,
  findProvince,
  type QuoteRequest,
} from '@avdar/domain';

import { ApiError } from '../../http/errors';

export interface Destination {
  storeId: string | null;
  /** Null for pickup, and for a quote that gives only a province. */
  address: DeliveryAddress | null;
  zone: DeliveryZone | null;
}

async function getPickupDestination(
  database: Database,
  { storeId }: QuoteRequest,
): Promise<Destination> {
  if (!storeId)
    throw new ApiError('INVALID_REQUEST', 'pickup requires storeId');
  await database
    .selectFrom('stores')
    .select('id')
    .where('id', '=', storeId)
    .where('active', '=', true)
    .executeTakeFirstOrThrow(
      () => new ApiError('STORE_UNAVAILABLE', 'storeId is not an open store'),
    );
  return { storeId, address: null, zone: null };
}

function getSavedAddress(
  database: Database,
  userId: string | null,
  addressId: string,
): Promise<DeliveryAddress> {
  return database
    .selectFrom('addresses')
    .select(['province', 'district', 'khoroo', 'detail', 'phone'])
    .where('userId', '=', userId)
    .where('id', '=', addressId)
    .executeTakeFirstOrThrow(
      () =>
        new ApiError(
          'NOT_FOUND',
          'addressId is not a saved address of this buyer',
        ),
    );
}

async function getDeliveryDestination(
  database: Database,
  request: QuoteRequest,
  userId: string | null,
): Promise<Destination> {
  if (request.addressId && request.address)
    throw new ApiError(
      'INVALID_REQUEST',
      'addressId and address are mutually exclusive',
    );
  const address = request.addressId
    ? await getSavedAddress(database, userId, request.addressId)
    : (request.address ?? null);
  const province =
    address?.province ?? findProvince(request.province ?? '')?.code;
  if (!province) {
    throw new ApiError(
      'INVALID_REQUEST',
      'delivery requires addressId or address; a quote also accepts a known province',
    );
  }
  const zone = await database
    .selectFrom('deliveryZones')
    .selectAll()
    .where('province', '=', province)
    .executeTakeFirstOrThrow(
      () =>
        new ApiError(
          'DELIVERY_UNAVAILABLE',
          `province ${province} has no delivery zone`,
        ),
    );
  return { storeId: null, address, zone };
}

export function getDestination(
  database: Database,
  request: QuoteRequest,
  userId: string | null,
): Promise<Destination> {
  return request.fulfilment === 'pickup'
    ? getPickupDestination(database, request)
    : getDeliveryDestination(database, request, userId);
}
