import Fastify from 'fastify';

import { SmsInbox, type SmsMessage } from './smsInbox';

/** No response, status 500, or a proxy's page with status 200. */
export type SmsGatewayFault = 'hang' | 'fail' | 'html';

export interface FakeSmsGateway {
  url: string;
  inbox: SmsInbox;
  /** Without an argument, ends the fault. */
  setFault(fault?: SmsGatewayFault): void;
  close(): Promise<void>;
}

/** Serves the SMS gateway contract of docs/deployment.md on a free loopback port, for the production server. */
export async function startFakeSmsGateway(): Promise<FakeSmsGateway> {
  const inbox = new SmsInbox();
  let currentFault: SmsGatewayFault | undefined;

  const app = Fastify({ forceCloseConnections: true });
  app.post<{ Body: SmsMessage }>('/', async ({ body }, reply) => {
    if (currentFault === 'hang') return new Promise(() => {});
    if (currentFault === 'fail') return reply.status(500).send({});
    if (currentFault === 'html')
      return reply.type('text/html').send('<h1>Down for maintenance</h1>');
    await inbox.send(body.phone, body.text);
    return {};
  });

  return {
    url: await app.listen({ host: '127.0.0.1', port: 0 }),
    inbox,
    setFault(fault) {
      currentFault = fault;
    },
    close: () => app.close(),
  };
}
