import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, ScrollView, View } from 'react-native';

import SectionHeading from '@app/components/SectionHeading';
import { useBreakpoint } from '@app/hooks/useBreakpoint';
import { useContentFrame } from '@app/hooks/useContentFrame';

import { useGetSimilarProductsQuery } from '../../api';
import { calculateProductGrid } from '../../utils/grid';
import ProductGridRow from '../ProductGridRow';

/** Leaves part of the next card visible on a phone, which shows that the row scrolls. */
const SCROLLING_CARD_WIDTH = 156;

export default function SimilarProducts({
  productId,
}: {
  productId: string;
}): ReactElement | null {
  const { t } = useTranslation('catalog');
  const { isWide } = useBreakpoint();
  const { contentWidth, gutter } = useContentFrame('wide');
  const { columnCount, cellWidth } = calculateProductGrid(contentWidth);
  const products = useGetSimilarProductsQuery(productId).currentData;
  if (!products?.length) return null;

  return (
    <View>
      <SectionHeading title={t('product.similar')} />
      {isWide ? (
        <ProductGridRow
          products={products.slice(0, columnCount)}
          cardWidth={cellWidth}
        />
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={{ marginHorizontal: -gutter }}
          contentContainerStyle={{ paddingHorizontal: gutter }}
        >
          <ProductGridRow
            products={products}
            cardWidth={SCROLLING_CARD_WIDTH * PixelRatio.getFontScale()}
          />
        </ScrollView>
      )}
    </View>
  );
}
