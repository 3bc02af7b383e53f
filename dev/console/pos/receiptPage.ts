import type { Receipt } from '@avdar/backoffice';
import {
  formatInteger,
  formatMoney,
  formatOrderNumber,
  localizeText,
} from '@avdar/domain';

import { type Html, html } from '../html';

function renderLine({
  name,
  qty,
  unitPrice,
  serials,
  warrantyEndsAt,
}: Receipt['lines'][number]): Html {
  const details = [
    `${qty} × ${formatMoney(unitPrice)}`,
    serials.join(', '),
    warrantyEndsAt && `warranty until ${warrantyEndsAt}`,
  ];
  return html`<li class="item">
    <div class="grow">
      <div>${localizeText(name, 'en')}</div>
      <small class="muted">${details.filter(Boolean).join(' · ')}</small>
    </div>
    ${formatMoney(qty * unitPrice)}
  </li>`;
}

function renderRefund({
  amount,
  unrecoveredPoints,
}: NonNullable<Receipt['refund']>): Html {
  return html`<p class="notice">
    Return <b>${formatMoney(amount)}</b> to the customer.
    ${unrecoveredPoints > 0 && `The ${formatInteger(unrecoveredPoints)} earned points that were already spent are deducted.`}
  </p>`;
}

export function renderReceiptPage(storeId: string, receipt: Receipt): Html {
  return html`<section class="receipt">
    <h2 class="${receipt.isVoided ? 'error' : 'success'}">
      ${receipt.isVoided ? 'Sale voided' : 'Sale complete'}
    </h2>
    <div class="muted">Order ${formatOrderNumber(receipt.number)}</div>
    <ul>
      ${receipt.lines.map(renderLine)}
    </ul>
    <dl>
      <dt>Subtotal</dt>
      <dd>${formatMoney(receipt.subtotal)}</dd>
      ${
        receipt.pointsUsed > 0 &&
        html`<dt>Points spent</dt>
          <dd>−${formatMoney(receipt.pointsUsed)}</dd>`
      }
      <dt>Paid</dt>
      <dd class="amount">${formatMoney(receipt.total)}</dd>
      ${
        receipt.hasAccount &&
        html`<dt>Points earned</dt>
          <dd>${formatInteger(receipt.pointsEarned)}</dd>`
      }
    </dl>
    ${receipt.refund && renderRefund(receipt.refund)}
    <div class="row">
      <form action="/dev/pos">
        <button name="storeId" value="${storeId}">New sale</button>
      </form>
      ${!receipt.isVoided && html`<form method="post"><button class="secondary">Void sale</button></form>`}
    </div>
  </section>`;
}
