import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CategoryReference } from '@avdar/domain';

import Icon from '@app/components/Icon';
import TextLink from '@app/components/TextLink';
import { useLocalize } from '@app/i18n';
import { SPACING } from '@app/theme';

export default function Breadcrumbs({
  path,
}: {
  path: CategoryReference[];
}): ReactElement {
  const { t } = useTranslation('catalog');
  const localize = useLocalize();
  return (
    <View
      role="navigation"
      aria-label={t('categories.breadcrumbs')}
      style={styles.row}
    >
      <TextLink screen="Categories" variant="footnote" color="secondaryText">
        {t('categories.title')}
      </TextLink>
      {path.map(({ id, name }) => (
        <Fragment key={id}>
          <Icon name="chevron-right" size={16} color="outline" />
          <TextLink
            screen="Category"
            params={{ categoryId: id }}
            variant="footnote"
            color="secondaryText"
          >
            {localize(name)}
          </TextLink>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.xs,
  },
});
