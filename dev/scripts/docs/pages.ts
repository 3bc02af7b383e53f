import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { format, resolveConfig } from 'prettier';

import type { RouteTable } from '../../testing/routeTable';
import type { TestServer } from '../../testing/testServer';
import { renderApiSections } from './apiSections';
import { renderLimitsTable } from './limitsTable';

const DOCS_DIRECTORY = path.resolve(import.meta.dirname, '../../../docs');
const SECTION_PATTERN = /(<!-- generated: (\w+) -->).*?(<!-- end -->)/gs;

interface RenderedPage {
  filePath: string;
  content: string;
}

async function renderPage(
  fileName: string,
  sections: Record<string, string>,
): Promise<RenderedPage> {
  const filePath = path.join(DOCS_DIRECTORY, fileName);
  const markdown = (await readFile(filePath, 'utf8')).replace(
    SECTION_PATTERN,
    (_section, startMarker: string, name: string, endMarker: string) =>
      [startMarker, sections[name], endMarker].join('\n\n'),
  );
  const options = { ...(await resolveConfig(filePath)), filepath: filePath };
  return { filePath, content: await format(markdown, options) };
}

/** Returns the pages with their generated sections up to date. Text outside those sections is kept. */
export function renderPages({
  apiRoutes,
  app,
  qpay,
}: TestServer & RouteTable): Promise<RenderedPage[]> {
  return Promise.all([
    renderPage('api.md', renderApiSections(apiRoutes)),
    renderPage('limits.md', { limits: renderLimitsTable({ app, qpay }) }),
  ]);
}
