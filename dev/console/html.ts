import escapeHtml from 'escape-html';
import type { FastifyReply } from 'fastify';

export class Html {
  constructor(readonly markup: string) {}
}

function renderValue(value: unknown): string {
  if (Array.isArray(value)) return value.map(renderValue).join('');
  if (value instanceof Html) return value.markup;
  return value == null || value === false ? '' : escapeHtml(String(value));
}

/** A template tag that escapes every interpolated value except nested templates. */
export function html(
  strings: TemplateStringsArray,
  ...values: unknown[]
): Html {
  return new Html(String.raw({ raw: strings }, ...values.map(renderValue)));
}

export function sendConsolePage(
  reply: FastifyReply,
  title: string,
  body: Html,
): FastifyReply {
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Avdar dev console</title>
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="/dev/console.css" />
      </head>
      <body>
        <nav>
          <strong>Avdar dev console</strong>
          <a href="/dev">SMS inbox</a>
          <a href="/dev/bank">Fake bank</a>
          <a href="/dev/pos">POS</a>
          <a href="/">Shop</a>
        </nav>
        <main>
          <h1>${title}</h1>
          ${body}
        </main>
      </body>
    </html>`;
  return reply.type('text/html; charset=utf-8').send(page.markup);
}
