import type { ReactElement, ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import Icon, { type IconName } from '@app/components/Icon';
import Text from '@app/components/Text';
import Touchable, { type TouchableProps } from '@app/components/Touchable';
import { SPACING } from '@app/theme';

/** With less room for the title, the value moves below it. */
const MIN_LABEL_WIDTH = 104;

const TITLE_COLORS = {
  default: 'text',
  action: 'accentText',
  destructive: 'danger',
} as const;

export interface ListRowProps extends TouchableProps {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  variant?: keyof typeof TITLE_COLORS;
}

/** `children` appear below the title and the subtitle. */
export default function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  variant = 'default',
  children,
  style,
  ...touchableProps
}: ListRowProps): ReactElement {
  const isPressable = Boolean(touchableProps.onPress);
  const hasChevron =
    isPressable && variant === 'default' && trailing === undefined;

  const content = (
    <>
      {leading}
      {icon && (
        <Icon
          name={icon}
          color={variant === 'destructive' ? 'danger' : 'accentText'}
        />
      )}
      <View style={styles.texts}>
        <View
          style={[
            styles.labels,
            !!value && {
              flexBasis: MIN_LABEL_WIDTH * PixelRatio.getFontScale(),
            },
          ]}
        >
          <Text color={TITLE_COLORS[variant]}>{title}</Text>
          {!!subtitle && (
            <Text variant="footnote" color="secondaryText">
              {subtitle}
            </Text>
          )}
          {children}
        </View>
        {!!value && (
          <Text color="secondaryText" style={styles.value}>
            {value}
          </Text>
        )}
      </View>
      {trailing}
      {hasChevron && (
        <Icon name="chevron-right" color="outline" style={styles.chevron} />
      )}
    </>
  );

  return isPressable ? (
    <Touchable
      activeColor="fill"
      {...touchableProps}
      style={[styles.row, style]}
    >
      {content}
    </Touchable>
  ) : (
    <View testID={touchableProps.testID} style={[styles.row, style]}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 50,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
  labels: { flexGrow: 1, flexShrink: 1, flexBasis: 0, gap: 2 },
  value: { maxWidth: '100%' },
  chevron: { marginHorizontal: -6 },
});
