import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ProductSummary } from '@avdar/domain';

import Button from '@app/components/Button';
import IconButton from '@app/components/IconButton';
import { useToast } from '@app/components/OverlayProvider';
import Price from '@app/components/Price';
import ProductRow from '@app/components/ProductRow';
import StockBadge from '@app/components/StockBadge';
import { useCartActions } from '@app/features/cart';
import { useBreakpoint } from '@app/hooks/useBreakpoint';
import { useOpenTab } from '@app/navigation';
import { SPACING } from '@app/theme';

import { useWishlistItem } from '../hooks/useWishlistItem';

export default function WishlistRow({
  product,
}: {
  product: ProductSummary;
}): ReactElement {
  const { t } = useTranslation(['wishlist', 'common']);
  const showToast = useToast();
  const { isWide } = useBreakpoint();
  const openTab = useOpenTab();
  const { addItem } = useCartActions();
  const { isSaved, setIsSaved } = useWishlistItem(product.id);

  const removeItem = async (): Promise<void> => {
    if (!(await setIsSaved(false))) return;
    showToast({
      message: t('removed'),
      action: {
        label: t('common:actions.undo'),
        onPress: () => setIsSaved(true),
      },
    });
  };

  // The cart accepts the item offline too; the wishlist then keeps it.
  const moveToCart = async (): Promise<void> => {
    addItem(product, 1);
    showToast({
      message: t((await setIsSaved(false)) ? 'moved' : 'added'),
      icon: 'check-circle',
      action: { label: t('viewCart'), onPress: () => openTab('Cart') },
    });
  };

  const actions = (
    <View style={styles.actions}>
      {product.availability !== 'sold_out' && (
        <Button
          variant="secondary"
          size="small"
          icon="cart-plus"
          label={t('moveToCart')}
          disabled={!isSaved}
          onPress={moveToCart}
          style={styles.moveButton}
        />
      )}
      <IconButton
        icon="trash-can-outline"
        color="secondaryText"
        label={t('remove')}
        disabled={!isSaved}
        onPress={removeItem}
      />
    </View>
  );

  return (
    <ProductRow
      productId={product.id}
      name={product.name}
      imageUrl={product.images[0]}
      trailing={isWide && actions}
      footer={!isWide && actions}
    >
      <Price amount={product.price} />
      <StockBadge availability={product.availability} />
    </ProductRow>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
  },
  moveButton: { flexShrink: 1 },
});
