import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatMoney } from '@avdar/domain';

import Text, { type TextProps } from '@app/components/Text';

interface PriceProps extends Omit<TextProps, 'children'> {
  amount: number;
  /** Strikes out a price that no longer applies. */
  isOutdated?: boolean;
}

export default function Price({
  amount,
  isOutdated = false,
  style,
  ...textProps
}: PriceProps): ReactElement {
  return (
    <Text
      weight={isOutdated ? 'regular' : 'bold'}
      color={isOutdated ? 'secondaryText' : 'text'}
      {...textProps}
      style={[isOutdated && styles.outdated, style]}
    >
      {formatMoney(amount)}
    </Text>
  );
}

const styles = StyleSheet.create({
  outdated: { textDecorationLine: 'line-through' },
});
