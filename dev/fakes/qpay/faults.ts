import type { FastifyInstance, FastifyRequest } from 'fastify';

export type QpayOperation =
  | 'logIn'
  | 'createInvoice'
  | 'getInvoice'
  | 'cancelInvoice'
  | 'checkPayment'
  | 'getPayment';

/**
 * - `hang`: no response.
 * - `fail`: status 500 with `SYSTEM_BUSY`.
 * - `html`: a proxy's page with status 200.
 * - `lose_response`: the request takes effect, and the caller gets status 504.
 */
export type RequestFault = 'hang' | 'fail' | 'html' | 'lose_response';

export interface QpayFaults {
  /** One fault for every request, or a function that chooses per request and may delay it. */
  request:
    | RequestFault
    | null
    | ((
        operation: QpayOperation,
      ) => RequestFault | null | Promise<RequestFault | null>);
  /** How often a payment's callback is sent; 0 omits it. */
  callbackCount: number;
  callbackDelayMs: number;
  /** How long a payment is missing from `payment/check`. */
  checkLagMs: number;
}

export const NO_FAULTS: QpayFaults = {
  request: null,
  callbackCount: 1,
  callbackDelayMs: 0,
  checkLagMs: 0,
};

declare module 'fastify' {
  interface FastifyContextConfig {
    qpayOperation?: QpayOperation;
  }
}

export function registerRequestFaults(
  app: FastifyInstance,
  faults: QpayFaults,
): void {
  const lostRequests = new WeakSet<FastifyRequest>();

  app.addHook('preValidation', async (request, reply) => {
    const operation = request.routeOptions.config.qpayOperation;
    const fault =
      operation &&
      (typeof faults.request === 'function'
        ? await faults.request(operation)
        : faults.request);
    switch (fault) {
      case 'hang':
        return new Promise(() => {});
      case 'fail':
        return reply
          .status(500)
          .send({ error: 'SYSTEM_BUSY', message: 'SYSTEM_BUSY' });
      case 'html':
        return reply
          .type('text/html')
          .send('<html><h1>Down for maintenance</h1></html>');
      case 'lose_response':
        lostRequests.add(request);
    }
  });

  app.addHook('onSend', async (request, reply, payload) => {
    if (!lostRequests.has(request)) return payload;
    reply.status(504).type('text/html');
    return '<html><h1>504 Gateway Time-out</h1></html>';
  });
}
