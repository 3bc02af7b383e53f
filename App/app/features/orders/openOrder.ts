import { navigationRef } from '@app/navigation';

/** Shows an order in the Account tab, from any screen. */
export function openOrder(orderId: string): void {
  navigationRef.navigate(
    'Tabs',
    {
      screen: 'AccountTab',
      params: {
        screen: 'Order',
        params: { orderId },
        initial: false,
        pop: true,
      },
    },
    { pop: true },
  );
}
