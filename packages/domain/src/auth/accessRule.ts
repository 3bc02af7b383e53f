/**
 * - `public`: the token is not read.
 * - `optional`: `request.shopper` is set if the token is valid.
 * - `shopper`: a guest or a signed-in customer.
 * - `customer`: a signed-in customer.
 */
export type AccessRule = 'public' | 'optional' | 'shopper' | 'customer';
