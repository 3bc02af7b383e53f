import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type Post, POST_BACKGROUND_COLORS } from '@avdar/domain';

import Text from '@app/components/Text';

import type { Size } from '../utils/layout';
import { type FittedText, fitText, getTextColor } from '../utils/textPost';
import TapSurface from './TapSurface';

// Clear of the header, the action buttons and the author.
const MARGIN = 60;

interface TextItemProps {
  post: Post;
  layout: FittedText;
  onDoubleTap: () => void;
}

export function useTextLayout(text: string, viewport: Size): FittedText {
  return fitText(text, {
    width: viewport.width - 2 * MARGIN,
    height: viewport.height - useSafeAreaInsets().top - 2 * MARGIN,
  });
}

export default function TextItem({
  post,
  layout: { maxLineCount, ...fontStyle },
  onDoubleTap,
}: TextItemProps): ReactElement {
  const paddingTop = useSafeAreaInsets().top + MARGIN;
  const backgroundColor = post.bgColor ?? POST_BACKGROUND_COLORS.charcoal;

  return (
    <>
      <View style={[styles.background, { backgroundColor, paddingTop }]}>
        <Text
          weight="bold"
          align="center"
          adjustsFontSizeToFit={!maxLineCount}
          numberOfLines={maxLineCount}
          style={[
            styles.text,
            fontStyle,
            { color: getTextColor(backgroundColor) },
          ]}
        >
          {post.caption}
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
