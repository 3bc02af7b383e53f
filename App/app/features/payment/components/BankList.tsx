import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { BankLink } from '@avdar/domain';

import ListSection from '@app/components/ListSection';
import { useContentFrame } from '@app/hooks/useContentFrame';
import { SPACING } from '@app/theme';

import BankButton from './BankButton';

const MIN_BUTTON_WIDTH = 88;

function BankList({ banks }: { banks: BankLink[] }): ReactElement {
  const { t } = useTranslation('payment');
  const { contentWidth } = useContentFrame('narrow');
  const { fontScale } = useWindowDimensions();
  const columnCount = Math.max(
    1,
    Math.floor(contentWidth / (MIN_BUTTON_WIDTH * fontScale)),
  );
  // Rounded down, since a row that sums to slightly over 100% would wrap.
  const widthPercent = Math.floor(1000 / columnCount) / 10;

  return (
    <ListSection title={t('bankApps')}>
      <View style={styles.grid}>
        {banks.map(bank => (
          <BankButton key={bank.link} bank={bank} width={`${widthPercent}%`} />
        ))}
      </View>
    </ListSection>
  );
}

export default memo(BankList);

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACING.sm },
});
