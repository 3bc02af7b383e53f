import type {
  CartLine,
  CartOperationsResponse,
  LocalizedText,
} from '@avdar/domain';

export interface StoreCart {
  version: number;
  subtotal: number;
  lines: (Omit<CartLine, 'stock' | 'sortOrder'> & { availableQty: number })[];
  /** Null for a guest. */
  customer: { displayName: string; pointsBalance: number } | null;
  pendingOrders: {
    number: string;
    total: number;
    pointsUsed: number;
    expiresAt: string;
    productIds: string[];
  }[];
}

export interface StoreCartEditResult extends Pick<
  CartOperationsResponse,
  'operationResults'
> {
  cart: StoreCart;
}

export interface SaleLine {
  productId: string;
  qty: number;
  /** The catalog price by default. */
  unitPrice?: number;
  serials?: string[];
}

export interface SaleRequest {
  idempotencyKey: string;
  lines: SaleLine[];
  cartCode?: string;
  /** Refuses the sale if the cart has another version. */
  cartVersion?: number;
  customerPhone?: string;
  pointsUsed?: number;
  overridePayment?: boolean;
}

export interface Receipt {
  number: string;
  createdAt: string;
  isVoided: boolean;
  lines: (Required<SaleLine> & {
    name: LocalizedText;
    warrantyEndsAt: string | null;
  })[];
  subtotal: number;
  pointsUsed: number;
  total: number;
  hasAccount: boolean;
  pointsEarned: number;
  refund: {
    id: number;
    amount: number;
    unrecoveredPoints: number;
    settledAt: string | null;
  } | null;
}
