import type { ReactElement } from 'react';

import type { Category } from '@avdar/domain';

import ProductImage from '@app/components/ProductImage';
import Text from '@app/components/Text';
import Touchable from '@app/components/Touchable';
import { useScreenLink } from '@app/hooks/useScreenLink';
import { useLocalize } from '@app/i18n';
import {
  createThemedStyles,
  FLOATING_SHADOW,
  RADIUS,
  SPACING,
} from '@app/theme';

interface CategoryTileProps {
  category: Category;
  width: number;
}

export default function CategoryTile({
  category,
  width,
}: CategoryTileProps): ReactElement {
  const styles = useStyles();
  const localize = useLocalize();
  const link = useScreenLink('Category', { categoryId: category.id });
  return (
    <Touchable
      {...link}
      hoverStyle={styles.hoveredTile}
      style={[styles.tile, { width }]}
    >
      <ProductImage
        url={category.image}
        size={Math.round(width * 0.64)}
        style={styles.image}
      />
      <Text
        variant={width < 140 ? 'caption' : 'callout'}
        weight="medium"
        align="center"
        numberOfLines={3}
        style={styles.name}
      >
        {localize(category.name)}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.xs,
    paddingBottom: 10,
    borderRadius: RADIUS.md,
    backgroundColor: colors.card,
  },
  hoveredTile: { boxShadow: FLOATING_SHADOW },
  image: { width: '100%', borderRadius: RADIUS.sm },
  name: { marginVertical: 'auto' },
}));
