import type { Database } from '@avdar/database';

import type { Feature } from '../../context';
import type { Settings } from '../../settings';

export type PaymentGateway = object;

export function createQpayClient(
  _credentials: Settings['qpay'],
  _database: Database,
): PaymentGateway {
  return {};
}

export const registerPaymentsFeature: Feature = () => {};
