import * as z from 'zod';

import { postReportSchema } from '@avdar/domain';

import type { Api, ServerContext } from '../../context';
import { getUserId } from '../../http/access';
import { postParamsSchema } from './postRoutes';
import { withVisiblePost } from './readPosts';

export const MAX_REPORTS_PER_DAY = 100;

export function registerReportRoute(api: Api, context: ServerContext): void {
  const reportLimiter = context.createRateLimiter({
    name: 'reports_per_user',
    maxCount: MAX_REPORTS_PER_DAY,
    windowSeconds: 24 * 3600,
  });

  api.post(
    '/posts/:id/reports',
    {
      config: { access: 'customer' },
      schema: {
        summary: 'Report a post to staff; a user counts once per post',
        params: postParamsSchema,
        body: postReportSchema,
        response: { 200: z.object({}) },
      },
    },
    async request => {
      const reporterId = getUserId(request);
      const postId = request.params.id;
      await reportLimiter.consume(reporterId);
      await withVisiblePost(context.database, reporterId, postId, transaction =>
        transaction
          .insertInto('postReports')
          .values({ postId, reporterId, reason: request.body.reason })
          .onConflict(conflict => conflict.doNothing())
          .execute(),
      );
      return {};
    },
  );
}
