import type { Database } from '@avdar/database';
import {
  CAPITAL_PROVINCE_CODE,
  type DeliveryAddress,
  findProvince,
  formatMoney,
} from '@avdar/domain';

import { formatFields, formatTable, formatTime } from '../terminal/format';
import { createNotFoundError } from './context';

function formatAddress({
  province,
  district,
  khoroo,
  detail,
  phone,
}: DeliveryAddress): string {
  const khorooName =
    province === CAPITAL_PROVINCE_CODE && khoroo ? `${khoroo}-р хороо` : khoroo;
  return [findProvince(province)?.name.mn, district, khorooName, detail, phone]
    .filter(Boolean)
    .join(', ');
}

export async function showOrder(
  database: Database,
  number: string,
): Promise<string[]> {
  const order = await database
    .selectFrom('orderOverview')
    .selectAll()
    .where('number', '=', number)
    .executeTakeFirstOrThrow(() => createNotFoundError('Order', number));
  const lines = await database
    .selectFrom('orderLines')
    .selectAll()
    .where('orderId', '=', order.id)
    .orderBy('lineNumber')
    .execute();
  const history = await database
    .selectFrom('orderStatusHistory')
    .selectAll()
    .where('orderId', '=', order.id)
    .orderBy('id')
    .execute();
  const refunds = await database
    .selectFrom('refunds')
    .selectAll()
    .where('orderId', '=', order.id)
    .orderBy('id')
    .execute();

  const sections = [
    formatFields({
      Order: order.number,
      Channel: order.channel,
      Status: order.status,
      'Expiry reason': order.expiryReason,
      Customer: order.customerName,
      Phone: order.customerPhone,
      Store: order.storeId,
      'Deliver to': order.addressSnapshot
        ? formatAddress(order.addressSnapshot as DeliveryAddress)
        : null,
      Subtotal: formatMoney(order.subtotal!),
      'Delivery fee': formatMoney(order.deliveryFee!),
      'Points used': order.pointsUsed,
      Total: formatMoney(order.total!),
      'Points earned': order.pointsEarned,
    }),
    formatTable(
      lines.map(line => ({
        Product: line.productId,
        Qty: line.qty,
        Price: line.unitPrice,
        Serials: line.serials.join(', '),
        Name: line.nameMn,
      })),
    ),
    formatTable(
      history.map(({ at, status }) => ({
        Time: formatTime(at),
        Status: status,
      })),
    ),
    formatTable(
      refunds.map(refund => ({
        Refund: String(refund.id),
        Amount: refund.amount,
        Reason: refund.reason,
        Settled: formatTime(refund.settledAt) || 'no',
      })),
    ),
  ];
  return sections
    .flatMap(section => (section.length > 0 ? ['', ...section] : []))
    .slice(1);
}
