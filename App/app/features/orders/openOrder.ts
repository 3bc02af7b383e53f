import { createTabAction, navigationRef } from '@app/navigation';

/** Shows an order in the Account tab, from any screen. */
export function openOrder(orderId: string): void {
  navigationRef.dispatch(createTabAction('Account', 'Order', { orderId }));
}
