import type { Database } from '@avdar/database';
import { type LikeState, likeStateSchema } from '@avdar/domain';

import type { Api, ServerContext } from '../../context';
import { getUserId } from '../../http/access';
import { postParamsSchema } from './postRoutes';
import { withVisiblePost } from './readPosts';

function setLike(
  database: Database,
  userId: string,
  postId: string,
  isLiked: boolean,
): Promise<LikeState> {
  return withVisiblePost(database, userId, postId, async transaction => {
    const statement = isLiked
      ? transaction
          .insertInto('postLikes')
          .values({ postId, userId })
          .onConflict(conflict => conflict.doNothing())
      : transaction
          .deleteFrom('postLikes')
          .where('postId', '=', postId)
          .where('userId', '=', userId);
    await statement.execute();
    const { likeCount } = await transaction
      .selectFrom('posts')
      .select('likeCount')
      .where('id', '=', postId)
      .executeTakeFirstOrThrow();
    return { likeCount, isLiked };
  });
}

export function registerLikeRoutes(
  api: Api,
  { database }: ServerContext,
): void {
  for (const isLiked of [true, false]) {
    api.route({
      method: isLiked ? 'PUT' : 'DELETE',
      url: '/posts/:id/like',
      config: { access: 'customer' },
      schema: {
        summary: isLiked ? 'Like a post' : 'Remove the like of a post',
        params: postParamsSchema,
        response: { 200: likeStateSchema },
      },
      handler: request =>
        setLike(database, getUserId(request), request.params.id, isLiked),
    });
  }
}
