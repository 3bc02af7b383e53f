import { uuidSchema } from '@avdar/domain';

import type { Feature } from '../../context';
import { registerLikeRoutes } from './likeRoutes';
import { createPostPreview } from './linkPreview';
import { registerPostRoutes } from './postRoutes';
import { findPost } from './readPosts';
import { registerReportRoute } from './reportRoute';

export const registerFeedFeature: Feature = (api, context) => {
  registerPostRoutes(api, context);
  registerLikeRoutes(api, context);
  registerReportRoute(api, context);

  context.pages.setPreviewLoader('Post', async params => {
    const postId = uuidSchema.safeParse(params.postId).data;
    const post = postId && (await findPost(context.database, null, postId));
    return post ? createPostPreview(post, context.settings.publicUrl) : null;
  });
};
