import escapeHtml from 'escape-html';

import {
  getPostLink,
  getPreviewUrl,
  type Post,
  truncateCharacters,
} from '@avdar/domain';

const SITE_NAME = 'Авдар';
const MAX_DESCRIPTION_LENGTH = 200;

/** Renders the tags from which messengers build the preview of a post's link. */
export function renderOpenGraphTags(post: Post, publicUrl: string): string {
  const [media] = post.media;
  const properties = {
    'og:type': 'article',
    'og:site_name': SITE_NAME,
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
  return Object.entries(properties)
    .filter(([, content]) => content)
    .map(
      ([property, content]) =>
        `<meta property="${property}" content="${escapeHtml(content)}">`,
    )
    .join('\n');
}
