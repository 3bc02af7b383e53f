import type { QpayFaults } from '../../fakes/qpay/faults';

export const FAULT_PRESETS: Record<string, Partial<QpayFaults>> = {
  Normal: {},
  'Requests fail': { request: 'fail' },
  'Requests hang': { request: 'hang' },
  'Requests return HTML': { request: 'html' },
  'Callbacks are 150 s late': { callbackDelayMs: 150_000 },
  'Callbacks are repeated': { callbackCount: 3 },
  'Callbacks are missing': { callbackCount: 0 },
  'Payment checks lag by 10 s': { checkLagMs: 10_000 },
};
