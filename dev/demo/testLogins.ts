/** Has an order in each status, points, warranties, addresses and a wishlist. The code arrives at /dev. */
export const DEMO_CUSTOMER_PHONE = '99112233';
