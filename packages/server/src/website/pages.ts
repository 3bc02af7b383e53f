import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import { PAGE_PATHS } from '@avdar/domain';

import type { Api } from '../context';
import { type OpenGraphProperties, renderOpenGraphTags } from './openGraph';

const HEAD_MARKER = '<!--head-->';
const NON_PAGE_PATH_PATTERN = /^\/(api|assets|media|\.well-known)\//;

/** The website's files: the production build, or a development bundler. */
export interface Website {
  /** Adds the assets and security headers to the scope that serves the pages. */
  register(scope: FastifyInstance): Promise<void>;
  getHtml(url: string): Promise<string>;
}

type PageName = keyof typeof PAGE_PATHS;
/** Returns null if `params` name nothing, which gives status 404. */
type PreviewLoader = (
  params: Record<string, string>,
) => Promise<OpenGraphProperties | null>;

export interface Pages {
  setPreviewLoader(page: PageName, loadPreview: PreviewLoader): void;
}

export async function registerPages(
  root: Api,
  website: Website,
): Promise<Pages> {
  const previewLoaders = new Map<string, PreviewLoader>();

  async function sendPage(
    request: FastifyRequest,
    reply: FastifyReply,
    preview: OpenGraphProperties | null,
  ): Promise<FastifyReply> {
    const html = await website.getHtml(request.url);
    return (
      reply
        .status(preview ? 200 : 404)
        .header('cache-control', 'no-cache')
        .type('text/html; charset=utf-8')
        // A replacer function keeps `$&` in a caption literal.
        .send(
          html.replace(HEAD_MARKER, () => renderOpenGraphTags(preview ?? {})),
        )
    );
  }

  await root.register(async scope => {
    await website.register(scope);
    for (const [page, path] of Object.entries(PAGE_PATHS)) {
      scope.get<{ Params: Record<string, string> }>(
        path,
        async (request, reply) => {
          const loadPreview = previewLoaders.get(page);
          return sendPage(
            request,
            reply,
            loadPreview ? await loadPreview(request.params) : {},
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
    setPreviewLoader: (page, loadPreview) =>
      previewLoaders.set(page, loadPreview),
  };
}
