import type { Api } from '@avdar/server';

export function registerPosConsole(
  _app: Api,
  _options: { databaseUrl: string },
): void {}
