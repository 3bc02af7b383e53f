export const useCartItemCount = (): number => 0;
export const usePendingOperationCount = (): number => 0;
