import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LocalizedText } from '@avdar/domain';

import ProductImage from '@app/components/ProductImage';
import Text from '@app/components/Text';
import Touchable from '@app/components/Touchable';
import { useScreenLink } from '@app/hooks/useScreenLink';
import { useLocalize } from '@app/i18n';
import { SPACING } from '@app/theme';

interface ProductRowProps {
  productId: string;
  name: LocalizedText;
  imageUrl: string | null | undefined;
  /** Details below the name, inside the link: a price or a badge, but no controls. */
  children?: ReactNode;
  /** Content beside the link. */
  trailing?: ReactNode;
  /** Controls below the link. */
  footer?: ReactNode;
}

/** A row of a `ListSection` that links to the product's page. */
export default function ProductRow({
  productId,
  name,
  imageUrl,
  children,
  trailing,
  footer,
}: ProductRowProps): ReactElement {
  const localize = useLocalize();
  const link = useScreenLink('Product', { productId });
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <Touchable {...link} style={[styles.row, styles.flexible]}>
          <ProductImage url={imageUrl} size={72} />
          <View style={[styles.details, styles.flexible]}>
            <Text variant="callout" weight="medium" numberOfLines={5}>
              {localize(name)}
            </Text>
            {children}
          </View>
        </Touchable>
        {trailing}
      </View>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  flexible: { flex: 1 },
  details: { alignSelf: 'center', gap: SPACING.xs },
});
