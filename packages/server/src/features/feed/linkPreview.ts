import {
  getPostLink,
  getPreviewUrl,
  type Post,
  truncateCharacters,
} from '@avdar/domain';

import { type OpenGraphProperties, SITE_NAME } from '../../website/openGraph';

const MAX_DESCRIPTION_LENGTH = 200;

export function createPostPreview(
  post: Post,
  publicUrl: string,
): OpenGraphProperties {
  const [media] = post.media;
  return {
    'og:type': 'article',
    'og:url': getPostLink(publicUrl, post.id),
    'og:title': [post.authorName, SITE_NAME].filter(Boolean).join(' · '),
    'og:description': truncateCharacters(
      post.caption.replace(/\s+/g, ' '),
      MAX_DESCRIPTION_LENGTH,
    ),
    ...(media && {
      'og:image': publicUrl + getPreviewUrl(media),
      'og:image:width': String(media.width),
      'og:image:height': String(media.height),
      'twitter:card': 'summary_large_image',
    }),
  };
}
