export const CART_ERROR_STATUSES = {} as const;
