import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Icon from '@app/components/Icon';
import Text from '@app/components/Text';
import Touchable from '@app/components/Touchable';
import { SPACING } from '@app/theme';

interface FilterGroupProps {
  title: string;
  isInitiallyExpanded?: boolean;
  children: ReactNode;
}

export default function FilterGroup({
  title,
  isInitiallyExpanded = true,
  children,
}: FilterGroupProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  return (
    <View role="group" aria-label={title}>
      <Touchable
        aria-expanded={isExpanded}
        activeColor="fill"
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <Text variant="callout" weight="semibold" style={styles.title}>
          {title}
        </Text>
        <Icon
          name={isExpanded ? 'chevron-up' : 'chevron-down'}
          color="secondaryText"
        />
      </Touchable>
      {isExpanded && <View style={styles.content}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 50,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
  },
  title: { flex: 1 },
  content: { paddingBottom: SPACING.sm },
});
