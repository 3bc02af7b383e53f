import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import { PAGE_PATHS } from '@avdar/domain';

import type { Api } from '../context';

const HEAD_MARKER = '<!--head-->';
const NON_PAGE_PATH_PATTERN = /^\/(api|assets|media|\.well-known)\//;

/** The website's files: the production build, or a development bundler. */
export interface Website {
  /** Adds the assets and security headers to the scope that serves the pages. */
  register(scope: FastifyInstance): Promise<void>;
  getHtml(url: string): Promise<string>;
}

type PageName = keyof typeof PAGE_PATHS;
/** Returns escaped HTML for the page's head, or null if `params` name nothing, which gives status 404. */
type HeadRenderer = (params: Record<string, string>) => Promise<string | null>;

export interface Pages {
  setHeadRenderer(page: PageName, renderHead: HeadRenderer): void;
}

export async function registerPages(
  root: Api,
  website: Website,
): Promise<Pages> {
  const headRenderers = new Map<string, HeadRenderer>();

  async function sendPage(
    request: FastifyRequest,
    reply: FastifyReply,
    headHtml: string | null,
  ): Promise<FastifyReply> {
    const html = await website.getHtml(request.url);
    return (
      reply
        .status(headHtml === null ? 404 : 200)
        .header('cache-control', 'no-cache')
        .type('text/html; charset=utf-8')
        // A replacer function keeps `$&` in a caption literal.
        .send(html.replace(HEAD_MARKER, () => headHtml ?? ''))
    );
  }

  await root.register(async scope => {
    await website.register(scope);
    for (const [page, path] of Object.entries(PAGE_PATHS)) {
      scope.get<{ Params: Record<string, string> }>(
        path,
        async (request, reply) => {
          const renderHead = headRenderers.get(page);
          return sendPage(
            request,
            reply,
            renderHead ? await renderHead(request.params) : '',
          );
        },
      );
    }
    scope.get('/*', (request, reply) =>
      NON_PAGE_PATH_PATTERN.test(request.url)
        ? reply.callNotFound()
        : sendPage(request, reply, null),
    );
  });

  return {
    setHeadRenderer: (page, renderHead) => headRenderers.set(page, renderHead),
  };
}
