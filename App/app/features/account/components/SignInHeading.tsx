import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import Logo from '@app/components/Logo';
import Text from '@app/components/Text';
import { SPACING } from '@app/theme';

interface SignInHeadingProps {
  title: string;
  message: string;
}

export default function SignInHeading({
  title,
  message,
}: SignInHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <Logo size={56} hasWordmark={false} />
      <Text variant="heading" headingLevel={2} align="center">
        {title}
      </Text>
      <Text variant="callout" color="secondaryText" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: SPACING.sm, paddingTop: SPACING.sm },
});
