import type { Feature } from '../../context';
import { deleteExpiredCartData } from './queries';
import { registerCartRoutes } from './routes';

export const registerCartFeature: Feature = (api, context) => {
  registerCartRoutes(api, context);
  context.jobs.defineJob({
    name: 'delete-expired-cart-data',
    // 04:20 in Ulaanbaatar.
    cron: '20 20 * * *',
    expireInSeconds: 900,
    run: () => deleteExpiredCartData(context.database),
  });
};
