import escapeHtml from 'escape-html';

export const SITE_NAME = 'Авдар';

/** Maps a property such as `og:title` to its text. An empty property is omitted. */
export type OpenGraphProperties = Record<string, string | undefined>;

/** Renders the tags from which messengers build the preview of a link. */
export function renderOpenGraphTags(properties: OpenGraphProperties): string {
  return Object.entries({ 'og:site_name': SITE_NAME, ...properties })
    .filter(([, content]) => content)
    .map(
      ([property, content]) =>
        `<meta property="${property}" content="${escapeHtml(content)}">`,
    )
    .join('\n');
}
