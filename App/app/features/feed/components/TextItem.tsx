import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type Post, POST_BACKGROUND_COLORS } from '@avdar/domain';

import Text from '@app/components/Text';

import type { Size } from '../utils/layout';
import { fitText, getTextColor } from '../utils/textPost';
import TapSurface from './TapSurface';

// Clear of the header, the action buttons and the author.
const MARGIN = 60;

interface TextItemProps {
  post: Post;
  viewport: Size;
  onDoubleTap: () => void;
}

export default function TextItem({
  post,
  viewport,
  onDoubleTap,
}: TextItemProps): ReactElement {
  const paddingTop = useSafeAreaInsets().top + MARGIN;
  const backgroundColor = post.bgColor ?? POST_BACKGROUND_COLORS.charcoal;
  const { text, ...fontStyle } = fitText(post.caption, {
    width: viewport.width - 2 * MARGIN,
    height: viewport.height - paddingTop - MARGIN,
  });

  return (
    <>
      <View style={[styles.background, { backgroundColor, paddingTop }]}>
        <Text
          weight="bold"
          align="center"
          adjustsFontSizeToFit
          style={[
            styles.text,
            fontStyle,
            { color: getTextColor(backgroundColor) },
          ]}
        >
          {text}
        </Text>
      </View>
      <TapSurface scrimHeight={2 * MARGIN} onDoubleTap={onDoubleTap} />
    </>
  );
}

const styles = StyleSheet.create({
  background: { flex: 1, justifyContent: 'center', padding: MARGIN },
  text: { flexShrink: 1, overflow: 'hidden' },
});
