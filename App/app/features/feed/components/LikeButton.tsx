import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  withSpring,
} from 'react-native-reanimated';

import type { Post } from '@avdar/domain';

import Icon from '@app/components/Icon';
import Text from '@app/components/Text';
import Touchable from '@app/components/Touchable';
import { createThemedStyles, MIN_TARGET_SIZE, RADIUS } from '@app/theme';

import { useLike } from '../hooks/useLike';
import { LIKED_HEART_STYLE } from './HeartAnimation';

const HEART_SPRING = { duration: 400, dampingRatio: 0.3 };

/** At most four characters up to a million, which fit the button. */
function formatCount(count: number): string {
  return count < 10_000 ? String(count) : `${Math.floor(count / 1000)}K`;
}

export default function LikeButton({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation('feed');
  const styles = useStyles();
  const { isLiked, likeCount, setIsLiked } = useLike(post);
  const heartStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withSpring(isLiked ? 1.15 : 1, HEART_SPRING) }],
  }));

  return (
    <Touchable
      aria-label={`${t(isLiked ? 'like.remove' : 'like.add')}, ${t('like.total', { count: likeCount })}`}
      onPress={() => setIsLiked(!isLiked)}
      style={styles.button}
    >
      <Animated.View style={heartStyle}>
        <Icon
          name={isLiked ? 'heart' : 'heart-outline'}
          size={26}
          color="onInverse"
          style={isLiked && LIKED_HEART_STYLE}
        />
      </Animated.View>
      <Text
        variant="footnote"
        weight="semibold"
        color="onInverse"
        maxFontSizeMultiplier={1.4}
      >
        {formatCount(likeCount)}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    minWidth: MIN_TARGET_SIZE,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 10,
    borderRadius: RADIUS.full,
    backgroundColor: colors.backdrop,
  },
}));
