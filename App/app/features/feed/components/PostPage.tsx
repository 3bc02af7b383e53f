import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getPreviewUrl, type Post, type PostMedia } from '@avdar/domain';

import { useLike } from '../hooks/useLike';
import type { PageState } from '../pager/Pager';
import { getVisibility } from '../playback/getVisibility';
import VideoItem from '../playback/VideoItem';
import { getMediaFit, type PostViewport } from '../utils/layout';
import ImageItem from './ImageItem';
import MediaCarousel from './MediaCarousel';
import PostActions from './PostActions';
import PostDetails from './PostDetails';
import ProcessingStatus from './ProcessingStatus';
import TextItem, { useTextLayout } from './TextItem';

interface PostPageProps {
  post: Post;
  viewport: PostViewport;
  state: PageState;
  itemIndex: number;
  adjacentUrls: string[];
  onItemIndexChange: (index: number) => void;
}

export default function PostPage({
  post,
  viewport,
  state,
  itemIndex,
  adjacentUrls,
  onItemIndexChange,
}: PostPageProps): ReactElement {
  const { setIsLiked } = useLike(post);
  const likePost = (): void => setIsLiked(true);
  const hasMedia = post.media.length > 0;
  const textLayout = useTextLayout(hasMedia ? '' : post.caption, viewport);

  function renderItem(media: PostMedia, itemState: PageState): ReactElement {
    const itemProps = {
      fit: getMediaFit(media, viewport),
      onDoubleTap: likePost,
    };
    if (post.status !== 'ready') {
      const overlay = <ProcessingStatus post={post} />;
      return (
        <ImageItem
          url={getPreviewUrl(media)}
          overlay={overlay}
          {...itemProps}
        />
      );
    }
    if (media.type === 'image')
      return <ImageItem url={media.url} {...itemProps} />;
    const visibility = getVisibility(
      [state, itemState],
      adjacentUrls.includes(media.url),
    );
    return <VideoItem media={media} visibility={visibility} {...itemProps} />;
  }

  function renderContent(): ReactElement {
    const [firstItem, secondItem] = post.media;
    if (!firstItem)
      return (
        <TextItem post={post} layout={textLayout} onDoubleTap={likePost} />
      );
    if (!secondItem) return renderItem(firstItem, 'visible');
    return (
      <MediaCarousel
        items={post.media}
        index={itemIndex}
        viewport={viewport}
        isVisible={state === 'visible'}
        onIndexChange={onItemIndexChange}
        renderItem={renderItem}
      />
    );
  }

  return (
    <View role="article" style={StyleSheet.absoluteFill}>
      {renderContent()}
      <PostDetails
        post={post}
        caption={hasMedia || textLayout.maxLineCount ? post.caption : ''}
        itemIndex={itemIndex}
        maxCaptionHeight={viewport.height * 0.45}
      />
      <PostActions post={post} />
    </View>
  );
}
