import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { type Post, truncateCharacters } from '@avdar/domain';

import Text from '@app/components/Text';
import Touchable from '@app/components/Touchable';
import { createThemedStyles, MIN_TARGET_SIZE, SPACING } from '@app/theme';

import AuthorLine from './AuthorLine';
import PageDots from './PageDots';

const COLLAPSED_CAPTION_LENGTH = 60;
// Clear of the action buttons.
const ACTIONS_WIDTH = 72;

interface PostDetailsProps {
  post: Post;
  caption: string;
  itemIndex: number;
  maxCaptionHeight: number;
}

/** The author, and the caption, which expands over a dimmed picture. */
function PostDetails({
  post,
  caption,
  itemIndex,
  maxCaptionHeight,
}: PostDetailsProps): ReactElement {
  const { t } = useTranslation('feed');
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const collapseCaption = (): void => setIsExpanded(false);
  const excerpt = truncateCharacters(
    caption.replace(/\n+/g, ' '),
    COLLAPSED_CAPTION_LENGTH,
  );

  function renderCaption(): ReactElement {
    // A short caption may keep one line break.
    if (excerpt === caption.replace('\n', ' '))
      return <Text variant="callout">{caption}</Text>;
    return isExpanded ? (
      <View>
        <ScrollView
          tabIndex={0}
          {...{ onWheel: (event: Event) => event.stopPropagation() }}
          style={{ maxHeight: maxCaptionHeight }}
        >
          <Text variant="callout">{caption}</Text>
        </ScrollView>
        <Touchable
          aria-expanded
          onPress={collapseCaption}
          style={styles.toggle}
        >
          <Text variant="callout" weight="bold">
            {t('caption.less')}
          </Text>
        </Touchable>
      </View>
    ) : (
      <Touchable
        aria-expanded={false}
        onPress={() => setIsExpanded(true)}
        style={styles.toggle}
      >
        <Text variant="callout">
          {excerpt}{' '}
          <Text variant="callout" weight="bold">
            {t('caption.more')}
          </Text>
        </Text>
      </Touchable>
    );
  }

  return (
    <>
      {isExpanded && (
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={collapseCaption}
          style={styles.backdrop}
        />
      )}
      <View style={styles.details}>
        {post.media.length > 1 && (
          <PageDots count={post.media.length} index={itemIndex} />
        )}
        <View style={styles.text}>
          <AuthorLine post={post} />
          {!!caption && renderCaption()}
        </View>
      </View>
    </>
  );
}

export default memo(PostDetails);

const useStyles = createThemedStyles(colors => ({
  backdrop: {
    position: 'absolute',
    inset: 0,
    backgroundColor: colors.backdrop,
  },
  details: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: SPACING.xl,
    gap: SPACING.md,
    pointerEvents: 'box-none',
  },
  text: {
    gap: 6,
    marginLeft: SPACING.lg,
    marginRight: ACTIONS_WIDTH,
    pointerEvents: 'box-none',
  },
  toggle: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
}));
