import type { Api } from '@avdar/server';

import type { FakeQpay } from '../../fakes/qpay';

export function registerBankConsole(
  _app: Api,
  _options: { qpay: FakeQpay },
): void {}
