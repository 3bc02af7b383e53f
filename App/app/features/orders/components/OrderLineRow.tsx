import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatMoney, type OrderLine } from '@avdar/domain';

import Price from '@app/components/Price';
import ProductRow from '@app/components/ProductRow';
import Text from '@app/components/Text';
import { SPACING } from '@app/theme';

interface OrderLineRowProps {
  line: OrderLine;
  children?: ReactNode;
}

export default function OrderLineRow({
  line: { productId, name, imageUrl, qty, unitPrice },
  children,
}: OrderLineRowProps): ReactElement {
  return (
    <ProductRow productId={productId} name={name} imageUrl={imageUrl}>
      <View style={styles.amounts}>
        <Text variant="footnote" color="secondaryText">
          {qty} × {formatMoney(unitPrice)}
        </Text>
        <Price variant="callout" amount={qty * unitPrice} />
      </View>
      {children}
    </ProductRow>
  );
}

const styles = StyleSheet.create({
  amounts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
