import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import fastify from 'fastify';

import { registerAppLinks } from '../../../packages/server/src/website/appLinks';
import { APP_DIRECTORY } from './commands';

// Paths are relative to App/.
export const readAppFile = (filePath: string) =>
  readFileSync(path.join(APP_DIRECTORY, filePath), 'utf8');

export function listAppFiles(directory: string, pattern: RegExp) {
  return readdirSync(path.join(APP_DIRECTORY, directory), { recursive: true })
    .map(name => `${directory}/${name}`)
    .filter(filePath => pattern.test(filePath));
}

/** Throws unless the file is well-formed. */
export function parseXmlFile(filePath: string) {
  return new DOMParser({ onError: onWarningStopParsing }).parseFromString(
    readAppFile(filePath),
    'text/xml',
  );
}

/** Returns the app ids and the path patterns that the server publishes. */
export async function fetchAppLinkDetails() {
  const server = fastify();
  registerAppLinks(server, {
    appleTeamId: 'TEAM',
    androidCertificateFingerprints: [],
  });
  const response = await server.inject(
    '/.well-known/apple-app-site-association',
  );
  return response.json().applinks.details[0];
}
