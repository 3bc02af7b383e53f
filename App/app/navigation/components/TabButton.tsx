import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import CountBadge from '@app/components/CountBadge';
import Icon from '@app/components/Icon';
import Text from '@app/components/Text';
import Touchable from '@app/components/Touchable';
import { useCartItemCount } from '@app/features/cart';
import { RADIUS } from '@app/theme';

import type { TabRootName } from '../types';

const TAB_ICONS = {
  Home: ['home-outline', 'home'],
  Search: ['magnify', 'magnify'],
  Feed: ['play-box-multiple-outline', 'play-box-multiple'],
  Cart: ['cart-outline', 'cart'],
  Account: ['account-outline', 'account'],
} as const;

interface TabButtonProps {
  name: TabRootName;
  isSelected: boolean;
  onPress: () => void;
}

export default function TabButton({
  name,
  isSelected,
  onPress,
}: TabButtonProps): ReactElement {
  const { t } = useTranslation('app');
  const cartItemCount = useCartItemCount();
  const count = name === 'Cart' ? cartItemCount : 0;
  const color = isSelected ? 'accentText' : 'secondaryText';
  const label = t(`tabs.${name}`);

  return (
    <Touchable
      role="tab"
      aria-label={count > 0 ? t('cartTabLabel', { count }) : label}
      aria-selected={isSelected}
      activeColor="fill"
      onPress={onPress}
      style={styles.button}
    >
      <View>
        <Icon
          name={TAB_ICONS[name][isSelected ? 1 : 0]}
          size={26}
          color={color}
        />
        <CountBadge count={count} style={styles.badge} />
      </View>
      <Text
        variant="caption"
        weight="medium"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 56,
    borderRadius: RADIUS.md,
  },
  badge: { position: 'absolute', top: -4, left: 16 },
});
