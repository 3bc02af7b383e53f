import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ProductSummary } from '@avdar/domain';

import Button from '@app/components/Button';
import Ornament from '@app/components/Ornament';
import Text from '@app/components/Text';
import { useBreakpoint } from '@app/hooks/useBreakpoint';
import { useContentFrame } from '@app/hooks/useContentFrame';
import { useScreenLink } from '@app/hooks/useScreenLink';
import {
  BRAND_COLORS,
  createThemedStyles,
  RADIUS,
  SPACING,
  ThemeProvider,
} from '@app/theme';

import ProductCard from '../ProductCard';

const CARD_WIDTH = 184;

/** The front of a painted chest: a lacquer panel between two bands of ornament. */
export default function HomeBanner({
  products,
}: {
  products: ProductSummary[];
}): ReactElement {
  const { t } = useTranslation('catalog');
  const styles = useStyles();
  const { isWide } = useBreakpoint();
  const catalogLink = useScreenLink('Categories');
  const { contentWidth } = useContentFrame('wide');
  const ornament = (
    <Ornament
      width={contentWidth - 2 * SPACING.md}
      height={isWide ? 14 : 10}
      color={BRAND_COLORS.brass}
    />
  );

  return (
    <View style={styles.banner}>
      {ornament}
      <View style={[styles.panel, isWide && styles.widePanel]}>
        <View style={styles.copy}>
          <Text
            variant="title"
            headingLevel={1}
            color="onAccent"
            style={isWide && styles.wideHeadline}
          >
            {t('home.headline')}
          </Text>
          <Text
            variant={isWide ? 'body' : 'footnote'}
            weight="medium"
            color="onAccent"
          >
            {t('home.tagline')}
          </Text>
          {isWide && (
            <ThemeProvider scheme="light">
              <Button
                {...catalogLink}
                variant="secondary"
                icon="view-grid-outline"
                label={t('home.browse')}
                style={styles.button}
              />
            </ThemeProvider>
          )}
        </View>
        {products.map(product => (
          <ProductCard key={product.id} product={product} width={CARD_WIDTH} />
        ))}
      </View>
      {ornament}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  banner: {
    padding: SPACING.md,
    borderRadius: RADIUS.md,
    backgroundColor: colors.accent,
  },
  panel: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.lg,
  },
  widePanel: { minHeight: 364, paddingHorizontal: SPACING.xxl },
  copy: { flex: 1, justifyContent: 'center', gap: 6 },
  wideHeadline: {
    maxWidth: 480,
    marginBottom: SPACING.sm,
    fontSize: 44,
    lineHeight: 50,
    fontWeight: '800',
    letterSpacing: -1.2,
  },
  button: {
    alignSelf: 'flex-start',
    marginTop: SPACING.xl,
    paddingHorizontal: SPACING.xl,
  },
}));
