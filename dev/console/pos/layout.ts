import type { FastifyReply } from 'fastify';

import { type Html, html, sendConsolePage } from '../html';

export function getReceiptPath(storeId: string, orderNumber: string): string {
  return `/dev/pos/${encodeURIComponent(storeId)}/sales/${orderNumber}`;
}

export function sendPosPage(reply: FastifyReply, body: Html): FastifyReply {
  return sendConsolePage(
    reply,
    'POS terminal',
    html`<link rel="stylesheet" href="/dev/pos/pos.css" />${body}`,
  );
}

export function renderError(message: string): Html {
  return html`<section class="notice error" role="alert">${message}</section>`;
}
