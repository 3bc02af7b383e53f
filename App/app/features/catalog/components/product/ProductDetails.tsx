import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Card from '@app/components/Card';
import { ProductReviews } from '@app/features/reviews';
import { useBreakpoint } from '@app/hooks/useBreakpoint';
import { useContentFrame } from '@app/hooks/useContentFrame';
import { SPACING } from '@app/theme';

import type { PartialProduct } from '../../hooks/useProduct';
import Breadcrumbs from '../Breadcrumbs';
import ProductPhotos from '../photos/ProductPhotos';
import PendingSection from './PendingSection';
import ProductAvailability from './ProductAvailability';
import ProductHeading from './ProductHeading';
import PurchaseBar from './PurchaseBar';
import SimilarProducts from './SimilarProducts';
import SpecTable from './SpecTable';

const PURCHASE_COLUMN_WIDTH = 460;

interface ProductDetailsProps {
  product: PartialProduct;
  error: unknown;
  onRetry: () => void;
}

export default function ProductDetails({
  product,
  error,
  onRetry,
}: ProductDetailsProps): ReactElement {
  const { t } = useTranslation('catalog');
  const { isWide } = useBreakpoint();
  const { contentWidth } = useContentFrame('wide');

  const availability = product.active !== false && (
    <ProductAvailability product={product} />
  );
  const information = (
    <>
      {product.specRows ? (
        <SpecTable brandName={product.brandName} rows={product.specRows} />
      ) : (
        <PendingSection
          title={t('product.specifications')}
          error={error}
          onRetry={onRetry}
        />
      )}
      <ProductReviews productId={product.id} />
    </>
  );

  return (
    <>
      {isWide ? (
        <View style={styles.summary}>
          <Breadcrumbs path={product.categoryPath ?? []} />
          {/* Reversed, so that the keyboard and screen readers reach the name and the price first. */}
          <View style={styles.columns}>
            <View style={styles.purchaseColumn}>
              <Card style={styles.purchaseCard}>
                <ProductHeading product={product} />
                <PurchaseBar product={product} />
              </Card>
              {availability}
            </View>
            <View style={styles.mainColumn}>
              <ProductPhotos
                product={product}
                width={contentWidth - PURCHASE_COLUMN_WIDTH - SPACING.xl}
              />
              {information}
            </View>
          </View>
        </View>
      ) : (
        <>
          <View style={styles.summary}>
            <ProductPhotos product={product} width={contentWidth} />
            <Card>
              <ProductHeading product={product} />
            </Card>
          </View>
          {availability}
          {information}
        </>
      )}
      <SimilarProducts productId={product.id} />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md },
  columns: { flexDirection: 'row-reverse', gap: SPACING.xl },
  mainColumn: { flex: 1, gap: SPACING.xl },
  purchaseColumn: { width: PURCHASE_COLUMN_WIDTH, gap: SPACING.xl },
  purchaseCard: { gap: SPACING.xl, padding: SPACING.xl },
});
