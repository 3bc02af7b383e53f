import type { Database } from '@avdar/database';

type Eligibility =
  | { status: 'eligible'; orderId: string }
  | { status: 'not_purchased' }
  | { status: 'already_reviewed' };

export async function getReviewEligibility(
  database: Database,
  userId: string,
  productId: string,
): Promise<Eligibility> {
  // A hidden review counts, so that its author cannot publish it again.
  const review = await database
    .selectFrom('reviews')
    .select('id')
    .where(builder => builder.and({ userId, productId }))
    .executeTakeFirst();
  if (review) return { status: 'already_reviewed' };

  const order = await database
    .selectFrom('orders')
    .innerJoin('orderLines', 'orderLines.orderId', 'orders.id')
    .select('orders.id')
    .where(builder => builder.and({ userId, productId }))
    .where('status', 'in', ['delivered', 'picked_up'])
    .limit(1)
    .executeTakeFirst();
  return order
    ? { status: 'eligible', orderId: order.id }
    : { status: 'not_purchased' };
}
