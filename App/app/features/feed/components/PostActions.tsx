import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Post } from '@avdar/domain';

import IconButton from '@app/components/IconButton';
import { useCurrentUser } from '@app/features/session';
import { SPACING } from '@app/theme';

import { useDeletePost } from '../hooks/useDeletePost';
import { useSharePost } from '../hooks/useSharePost';
import LikeButton from './LikeButton';
import ReportButton from './ReportButton';

function PostActions({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation('feed');
  const isOwnPost = useCurrentUser()?.id === post.authorId;
  const sharePost = useSharePost(post.id);
  const deletePost = useDeletePost(post.id);

  return (
    <View style={styles.actions}>
      {post.status === 'ready' && (
        <>
          <LikeButton post={post} />
          <IconButton
            variant="overlay"
            icon="share"
            size={26}
            label={t('share.action')}
            onPress={sharePost}
          />
        </>
      )}
      {isOwnPost ? (
        <IconButton
          variant="overlay"
          icon="trash-can-outline"
          size={22}
          label={t('delete.action')}
          onPress={deletePost}
        />
      ) : (
        <ReportButton postId={post.id} />
      )}
    </View>
  );
}

export default memo(PostActions);

const styles = StyleSheet.create({
  actions: {
    position: 'absolute',
    right: SPACING.md,
    bottom: SPACING.xl,
    alignItems: 'center',
    gap: SPACING.md,
    pointerEvents: 'box-none',
  },
});
