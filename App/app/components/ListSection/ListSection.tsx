import {
  Children,
  Fragment,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import Card from '@app/components/Card';
import SectionHeading from '@app/components/SectionHeading';
import Separator from '@app/components/Separator';
import Text from '@app/components/Text';
import { SPACING } from '@app/theme';

interface ListSectionProps {
  title?: string;
  titleSize?: 'small' | 'large';
  footnote?: string;
  /** Spaces the children as fields instead of separating them as rows. */
  isPadded?: boolean;
  role?: 'radiogroup';
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export default function ListSection({
  title,
  titleSize = 'small',
  footnote,
  isPadded = false,
  role,
  style,
  children,
}: ListSectionProps): ReactElement {
  return (
    <View style={[styles.section, style]}>
      {!!title && titleSize === 'large' && <SectionHeading title={title} />}
      {!!title && titleSize === 'small' && (
        <Text
          variant="footnote"
          color="secondaryText"
          weight="medium"
          headingLevel={2}
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <Card
        role={role}
        aria-label={role && title}
        style={!isPadded && styles.rows}
      >
        {isPadded ? children : separateRows(children)}
      </Card>
      {!!footnote && (
        <Text variant="footnote" color="secondaryText" style={styles.footnote}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

function separateRows(children: ReactNode): ReactElement[] {
  return Children.toArray(children)
    .filter(isValidElement)
    .map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <Separator isInset />}
        {row}
      </Fragment>
    ));
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  title: {
    paddingHorizontal: SPACING.lg,
    textTransform: 'uppercase',
    letterSpacing: 0.3,
  },
  rows: { gap: 0, padding: 0, overflow: 'hidden' },
  footnote: { paddingHorizontal: SPACING.lg },
});
