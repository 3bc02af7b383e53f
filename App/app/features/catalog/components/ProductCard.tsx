import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { ProductSummary } from '@avdar/domain';

import Icon from '@app/components/Icon';
import Price from '@app/components/Price';
import ProductImage from '@app/components/ProductImage';
import StockBadge from '@app/components/StockBadge';
import Text from '@app/components/Text';
import Touchable from '@app/components/Touchable';
import { useScreenLink } from '@app/hooks/useScreenLink';
import { useLocalize } from '@app/i18n';
import { useAppDispatch } from '@app/redux';
import {
  createThemedStyles,
  FLOATING_SHADOW,
  RADIUS,
  SPACING,
} from '@app/theme';

import { productOpened } from '../slice';

interface ProductCardProps {
  product: ProductSummary;
  width: number;
}

function ProductCard({ product, width }: ProductCardProps): ReactElement {
  const styles = useStyles();
  const localize = useLocalize();
  const dispatch = useAppDispatch();
  const link = useScreenLink('Product', { productId: product.id });

  return (
    <Touchable
      {...link}
      testID="product-card"
      onPress={event => {
        dispatch(productOpened(product));
        link.onPress(event);
      }}
      hoverStyle={styles.hoveredCard}
      style={[styles.card, { width }]}
    >
      <ProductImage
        url={product.images[0]}
        size={width - 2 * SPACING.xs}
        style={[
          styles.image,
          product.availability === 'sold_out' && styles.soldOutImage,
        ]}
      />
      <View style={styles.details}>
        <Text variant="callout" numberOfLines={5} style={styles.name}>
          {localize(product.name)}
        </Text>
        {product.ratingCount > 0 && (
          <View style={styles.rating}>
            <Icon name="star" size={15} color="star" />
            <Text
              variant="footnote"
              color="secondaryText"
            >{`${product.ratingAvg.toFixed(1)} (${product.ratingCount})`}</Text>
          </View>
        )}
        <Price
          testID="product-price"
          amount={product.price}
          style={styles.price}
        />
        <StockBadge availability={product.availability} />
      </View>
    </Touchable>
  );
}

export default memo(ProductCard);

const useStyles = createThemedStyles(colors => ({
  card: {
    // Absorbs the width of a desktop scroll bar, which `cellWidth` does not account for.
    flexShrink: 1,
    padding: SPACING.xs,
    borderRadius: RADIUS.md,
    backgroundColor: colors.card,
  },
  hoveredCard: { boxShadow: FLOATING_SHADOW },
  image: { maxWidth: '100%', borderRadius: RADIUS.sm },
  soldOutImage: { opacity: 0.55 },
  details: { flexGrow: 1, gap: SPACING.xs, padding: SPACING.sm },
  name: { fontSize: 14, lineHeight: 19 },
  rating: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  price: { marginTop: 'auto' },
}));
