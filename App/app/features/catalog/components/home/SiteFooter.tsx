import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Logo from '@app/components/Logo';
import Ornament from '@app/components/Ornament';
import Text from '@app/components/Text';
import TextLink from '@app/components/TextLink';
import { useContentFrame } from '@app/hooks/useContentFrame';
import { useLocalize } from '@app/i18n';
import { useAppSelector } from '@app/redux';
import { SPACING, useTheme } from '@app/theme';

import { useGetStoresQuery } from '../../api';
import { selectRegion } from '../../slice';
import { sortStores } from '../../utils/storeStock';

const LINKED_SCREENS = [
  'Categories',
  'OrderLookup',
  'Warranties',
  'Points',
] as const;

export default function SiteFooter(): ReactElement {
  const { t } = useTranslation('app');
  const { colors } = useTheme();
  const localize = useLocalize();
  const { contentWidth } = useContentFrame('wide');
  const region = useAppSelector(selectRegion);
  const { data: stores = [] } = useGetStoresQuery();

  return (
    <View role="contentinfo" style={styles.footer}>
      <Ornament width={contentWidth} height={12} color={colors.separator} />
      <View style={styles.columns}>
        <View style={styles.links}>
          <Logo />
          {LINKED_SCREENS.map(screen => (
            <TextLink key={screen} screen={screen} color="text">
              {t(`titles.${screen}`)}
            </TextLink>
          ))}
        </View>
        <View style={styles.stores}>
          {sortStores(stores, region).map(store => (
            <View key={store.id} style={styles.store}>
              <Text variant="footnote" weight="semibold">
                {localize(store.name)}
              </Text>
              <Text selectable variant="caption" color="secondaryText">
                {localize(store.address)}
              </Text>
              <Text variant="caption" color="secondaryText">
                {store.hours}
              </Text>
            </View>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.xxl, marginTop: SPACING.lg },
  columns: { flexDirection: 'row' },
  links: { width: 220, alignItems: 'flex-start', gap: SPACING.xl },
  stores: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.lg,
  },
  store: { width: '25%', gap: 2, paddingLeft: SPACING.xl },
});
