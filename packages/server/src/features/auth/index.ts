import type { Feature } from '../../context';
import { defineCredentialCleanupJob } from './cleanup';
import { registerAuthRoutes } from './routes';
import { registerUserRoutes } from './userRoutes';

export {
  createSessionStore,
  type SessionStore,
  type Shopper,
} from './sessions';
export { createSmsGatewayClient, type SmsSender } from './smsSender';

export const registerAuthFeature: Feature = (api, context) => {
  registerAuthRoutes(api, context);
  registerUserRoutes(api, context);
  defineCredentialCleanupJob(context);
};
