import { type ReactElement, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';

import IconButton from '@app/components/IconButton';
import FeaturedCategories from '@app/features/catalog/components/FeaturedCategories';
import type { ScreenProps } from '@app/navigation';

import RecentSearches from '../components/RecentSearches';
import ProductListing from '../components/results/ProductListing';
import SearchableScreen from '../components/SearchableScreen';
import { getParam, parseRouteParams } from '../utils/listingParams';

export default function SearchScreen({
  navigation,
  route,
}: ScreenProps<'Search'>): ReactElement {
  const { t } = useTranslation(['search', 'common']);
  const params = parseRouteParams(route.params);
  const text = getParam(params, 'q');
  const isBlank = Object.keys(params).length === 0;
  const isTabRoot = navigation.getState().routes[0]?.key === route.key;

  const title = text ? t('resultsTitle', { text }) : t('productsTitle');

  useLayoutEffect(() => {
    if (text) navigation.setOptions({ title });
  }, [navigation, text, title]);

  return (
    <SearchableScreen
      submittedText={text}
      isScrollable={isBlank}
      leading={
        !isTabRoot && (
          <IconButton
            icon="arrow-left"
            label={t('common:actions.back')}
            onPress={() => navigation.goBack()}
          />
        )
      }
    >
      {isBlank ? (
        <>
          <RecentSearches />
          <FeaturedCategories />
        </>
      ) : (
        <ProductListing
          key={text}
          title={title}
          params={params}
          onChange={navigation.replaceParams}
        />
      )}
    </SearchableScreen>
  );
}
