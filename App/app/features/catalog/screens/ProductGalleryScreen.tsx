import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import IconButton from '@app/components/IconButton';
import QueryBoundary from '@app/components/QueryBoundary';
import Spinner from '@app/components/Spinner';
import Text from '@app/components/Text';
import { useLocalize } from '@app/i18n';
import type { ScreenProps } from '@app/navigation';
import { LIGHT_THEME, SPACING, ThemeProvider } from '@app/theme';

import PhotoViewer from '../components/photos/PhotoViewer';
import { useProduct } from '../hooks/useProduct';

/** White in both themes, so that a photo's own background has no visible edge. */
export default function ProductGalleryScreen({
  navigation,
  route,
}: ScreenProps<'ProductGallery'>): ReactElement {
  const { t } = useTranslation('common');
  const localize = useLocalize();
  const query = useProduct(route.params.productId);

  return (
    <ThemeProvider scheme="light">
      <SafeAreaView testID="product-gallery" style={styles.screen}>
        <StatusBar barStyle="dark-content" />
        <View style={styles.header}>
          <Text
            variant="callout"
            weight="semibold"
            headingLevel={1}
            numberOfLines={3}
            style={styles.title}
          >
            {query.data && localize(query.data.name)}
          </Text>
          <IconButton
            variant="filled"
            icon="close"
            label={t('actions.close')}
            onPress={() => navigation.goBack()}
          />
        </View>
        <QueryBoundary query={query} skeleton={<Spinner size="large" />}>
          {product => (
            <PhotoViewer
              urls={product.images}
              initialIndex={route.params.index ?? 0}
              onClose={navigation.goBack}
            />
          )}
        </QueryBoundary>
      </SafeAreaView>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: LIGHT_THEME.colors.imageTile },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  title: { flex: 1 },
});
