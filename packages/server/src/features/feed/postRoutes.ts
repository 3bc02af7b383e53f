import * as z from 'zod';

import {
  createPageSchema,
  newPostSchema,
  pageQuerySchema,
  postSchema,
  uuidSchema,
} from '@avdar/domain';

import type { Api, ServerContext } from '../../context';
import { getUserId } from '../../http/access';
import { publishPost } from './publishPost';
import { getPost, listPosts, throwPostNotFound } from './readPosts';

export const MAX_POSTS_PER_DAY = 500;

export const postParamsSchema = z.object({ id: uuidSchema });

export function registerPostRoutes(api: Api, context: ServerContext): void {
  const { database } = context;
  const postLimiter = context.createRateLimiter({
    name: 'posts_per_user',
    maxCount: MAX_POSTS_PER_DAY,
    windowSeconds: 24 * 3600,
  });

  api.get(
    '/posts',
    {
      config: { access: 'optional' },
      schema: {
        summary: 'List the feed, newest first',
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(postSchema) },
      },
    },
    ({ shopper, query }) => listPosts(database, shopper?.userId ?? null, query),
  );

  api.get(
    '/posts/:id',
    {
      config: { access: 'optional' },
      schema: {
        summary: 'Get a post',
        params: postParamsSchema,
        response: { 200: postSchema },
      },
    },
    ({ shopper, params }) =>
      getPost(database, shopper?.userId ?? null, params.id),
  );

  api.post(
    '/posts',
    {
      config: { access: 'customer' },
      schema: {
        summary:
          'Publish a post; a repeated key or media return the first post',
        body: newPostSchema,
        response: { 200: postSchema },
      },
    },
    async request => {
      const userId = getUserId(request);
      await postLimiter.consume(userId);
      const postId = await publishPost(database, userId, request.body);
      return getPost(database, userId, postId);
    },
  );

  api.delete(
    '/posts/:id',
    {
      config: { access: 'customer' },
      schema: {
        summary: "Delete one of the user's own posts",
        params: postParamsSchema,
        response: { 200: z.object({}) },
      },
    },
    async request => {
      const { numDeletedRows } = await database
        .deleteFrom('posts')
        .where('id', '=', request.params.id)
        .where('authorId', '=', getUserId(request))
        .executeTakeFirstOrThrow();
      return numDeletedRows > 0 ? {} : throwPostNotFound(request.params.id);
    },
  );
}
