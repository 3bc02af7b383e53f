import { userSchema, userUpdateSchema } from '@avdar/domain';

import type { Api, ServerContext } from '../../context';
import { getUserId } from '../../http/access';
import { getUser } from './users';

export function registerUserRoutes(
  api: Api,
  { database }: ServerContext,
): void {
  api.get(
    '/me',
    {
      config: { access: 'customer' },
      schema: {
        summary: 'Get the signed-in user',
        response: { 200: userSchema },
      },
    },
    request => getUser(database, getUserId(request)),
  );

  api.patch(
    '/me',
    {
      config: { access: 'customer' },
      schema: {
        summary: 'Change the display name or language',
        body: userUpdateSchema,
        response: { 200: userSchema },
      },
    },
    async request => {
      const userId = getUserId(request);
      if (Object.keys(request.body).length > 0) {
        await database
          .updateTable('users')
          .set(request.body)
          .where('id', '=', userId)
          .execute();
      }
      return getUser(database, userId);
    },
  );
}
