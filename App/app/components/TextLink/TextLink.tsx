import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import Text, { type TextProps } from '@app/components/Text';
import Touchable from '@app/components/Touchable';
import { useScreenLink } from '@app/hooks/useScreenLink';
import type { ScreenName, ScreenParamList } from '@app/navigation';
import { MIN_TARGET_SIZE } from '@app/theme';

interface TextLinkProps<Name extends ScreenName> extends TextProps {
  screen: Name;
  params?: ScreenParamList[Name];
}

export default function TextLink<Name extends ScreenName>({
  screen,
  params,
  ...textProps
}: TextLinkProps<Name>): ReactElement {
  const link = useScreenLink(screen, params);
  return (
    <Touchable {...link} style={styles.target}>
      <Text variant="callout" color="accentText" {...textProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the touch target from spreading the lines around it.
  target: {
    justifyContent: 'center',
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    marginVertical: -10,
  },
});
