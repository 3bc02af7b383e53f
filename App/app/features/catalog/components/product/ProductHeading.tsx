import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Badge from '@app/components/Badge';
import Notice from '@app/components/Notice';
import Price from '@app/components/Price';
import RatingStars from '@app/components/RatingStars';
import StockBadge from '@app/components/StockBadge';
import Text from '@app/components/Text';
import TextLink from '@app/components/TextLink';
import { WishlistButton } from '@app/features/wishlist';
import { useBreakpoint } from '@app/hooks/useBreakpoint';
import { useLocalize } from '@app/i18n';
import { SPACING } from '@app/theme';

import type { PartialProduct } from '../../hooks/useProduct';

export default function ProductHeading({
  product,
}: {
  product: PartialProduct;
}): ReactElement {
  const { t } = useTranslation('catalog');
  const localize = useLocalize();
  const { isWide } = useBreakpoint();
  const brandRow = (
    <View style={[styles.row, styles.spread]}>
      <TextLink
        screen="Search"
        params={{ brand: product.brandId }}
        weight="semibold"
      >
        {product.brandName}
      </TextLink>
      <Text selectable variant="footnote" color="secondaryText">
        {t('product.code', { id: product.id })}
      </Text>
    </View>
  );
  const priceRow = (
    <View style={[styles.row, styles.spread]}>
      <View aria-live="polite">
        <Price amount={product.price} variant="display" />
        <Text variant="caption" color="secondaryText">
          {t('product.vatIncluded')}
        </Text>
      </View>
      <WishlistButton productId={product.id} />
    </View>
  );

  return (
    <View testID="product-heading" style={styles.heading}>
      {/* On a short phone, only the first row fits between the photos and Add to cart. */}
      {isWide ? brandRow : priceRow}
      <Text selectable variant="title" headingLevel={1}>
        {localize(product.name)}
      </Text>
      {product.ratingCount > 0 && (
        <View style={styles.row}>
          <RatingStars rating={product.ratingAvg} size={18} />
          <Text aria-hidden variant="callout" weight="semibold">
            {product.ratingAvg.toFixed(1)}
          </Text>
          <TextLink screen="Reviews" params={{ productId: product.id }}>
            {t('product.reviewCount', { count: product.ratingCount })}
          </TextLink>
        </View>
      )}
      {isWide ? priceRow : brandRow}
      <View style={styles.row}>
        <StockBadge availability={product.availability} />
        {!!product.warrantyMonths && (
          <Badge
            tone="info"
            icon="shield-check-outline"
            label={t('product.warranty', { months: product.warrantyMonths })}
          />
        )}
      </View>
      {product.active === false && (
        <Notice tone="warning" message={t('product.discontinued')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 10 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  spread: { justifyContent: 'space-between' },
});
