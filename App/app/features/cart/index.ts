export const useCartItemCount = (): number => 0;
export const usePendingOperationCount = (): number => 0;
export const useCartActions = (): {
  addItem(product: unknown, qty: number): void;
} => ({ addItem() {} });
