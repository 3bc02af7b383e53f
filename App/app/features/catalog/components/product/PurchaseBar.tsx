import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_LINE_QTY, type ProductSummary } from '@avdar/domain';

import Button from '@app/components/Button';
import { useToast } from '@app/components/OverlayProvider';
import QuantityStepper from '@app/components/QuantityStepper';
import { useCart, useCartActions } from '@app/features/cart';
import { useOpenTab } from '@app/navigation';
import { SPACING } from '@app/theme';

import { useGetProductStockQuery } from '../../api';

export default function PurchaseBar({
  product,
}: {
  product: ProductSummary;
}): ReactElement {
  const { t } = useTranslation(['catalog', 'common']);
  const { addItem } = useCartActions();
  const showToast = useToast();
  const openTab = useOpenTab();
  const [qty, setQty] = useState(1);
  const { currentData: stock } = useGetProductStockQuery(product.id);
  const cartQty =
    useCart().lines.find(line => line.productId === product.id)?.qty ?? 0;

  if (product.availability === 'sold_out') {
    return (
      <Button
        disabled
        variant="neutral"
        label={t('common:availability.sold_out')}
      />
    );
  }

  const addToCart = (): void => {
    addItem(product, qty);
    // One location supplies an order.
    const availableQty = stock
      ? Math.max(0, ...stock.map(level => level.qty))
      : Infinity;
    showToast({
      ...(cartQty + qty > availableQty
        ? {
            icon: 'alert-outline',
            message: t('product.addedAboveStock', { qty: availableQty }),
          }
        : { icon: 'check-circle', message: t('product.addedToCart') }),
      action: { label: t('product.viewCart'), onPress: () => openTab('Cart') },
    });
  };

  return (
    <View style={styles.bar}>
      <QuantityStepper
        value={qty}
        max={MAX_LINE_QTY}
        onChange={setQty}
        onType={setQty}
      />
      <Button
        label={t('product.addToCart')}
        onPress={addToCart}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1, paddingHorizontal: SPACING.xs },
});
