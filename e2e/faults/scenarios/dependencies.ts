import type { SmsGatewayFault } from '@avdar/dev/fakes/smsGateway';

import type { Scenario } from '../support/runScenario';

function createGatewayScenario(name: string, fault: SmsGatewayFault): Scenario {
  return {
    name,
    async injectFault({ qpay, smsGateway, waitForFailures }) {
      qpay.setFaults({ request: fault });
      smsGateway.setFault(fault);
      await waitForFailures('PAYMENT_UNAVAILABLE', 'SMS_UNAVAILABLE');
      qpay.setFaults();
      smsGateway.setFault();
    },
  };
}

export const DEPENDENCY_SCENARIOS: Scenario[] = [
  createGatewayScenario('QPay and the SMS gateway fail', 'fail'),
  createGatewayScenario('QPay and the SMS gateway return HTML', 'html'),
  createGatewayScenario('QPay and the SMS gateway hang', 'hang'),
  {
    name: 'the media directory is unwritable',
    async injectFault({ media, waitForFailures }) {
      await media.setWritable(false);
      await waitForFailures('MEDIA_STORAGE_UNAVAILABLE');
      await media.setWritable(true);
    },
  },
];
