import { formatMoney } from '@avdar/domain';

import type { FakeInvoice } from '../../fakes/qpay';
import { type Html, html } from '../html';
import { FAULT_PRESETS } from './faultPresets';

const STATUS_LABELS = { OPEN: 'Unpaid', CLOSED: 'Paid', CANCELED: 'Cancelled' };

export function renderBankOverview(
  invoices: FakeInvoice[],
  currentPreset: string,
): Html {
  const rows = invoices.map(
    ({ id, description, amount, status }) =>
      html`<tr>
        <td><a href="/dev/bank/invoices/${id}">${description}</a></td>
        <td>
          ${formatMoney(amount)}
          <div class="muted">${STATUS_LABELS[status]}</div>
        </td>
      </tr>`,
  );
  const options = Object.keys(FAULT_PRESETS).map(
    preset =>
      html`<option value="${preset}" ${preset === currentPreset && 'selected'}>
        ${preset}
      </option>`,
  );
  return html`<section>
      <h2>Invoices</h2>
      ${
        rows.length > 0
          ? html`<table>
              ${rows}
            </table>`
          : html`<span class="muted"
              >Place an order, and its invoice appears here.</span
            >`
      }
    </section>
    <section>
      <form class="row" method="post" action="/dev/bank/faults">
        <label
          >QPay's behaviour
          <select name="preset">
            ${options}
          </select></label
        >
        <button class="secondary">Apply</button>
      </form>
    </section>`;
}

export function renderInvoice({
  amount,
  description,
  status,
}: FakeInvoice): Html {
  const actions = {
    OPEN: html`<form method="post">
      <button>Pay ${formatMoney(amount)}</button>
    </form>`,
    CLOSED: html`<p class="success" role="status">
      Paid. Close this tab to return to the shop.
    </p>`,
    CANCELED: html`<p class="error" role="status">
      The shop has cancelled this invoice.
    </p>`,
  };
  return html`<section>
    <div class="muted">${description}</div>
    <div class="amount">${formatMoney(amount)}</div>
    <p class="muted">This page stands in for a bank app. No money moves.</p>
    ${actions[status]}
    ${status !== 'OPEN' && html`<button onclick="window.close()">Return to the shop</button>`}
  </section>`;
}
