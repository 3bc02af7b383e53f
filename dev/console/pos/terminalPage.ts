import { randomUUID } from 'node:crypto';

import {
  formatInteger,
  formatMoney,
  formatOrderNumber,
  localizeText,
} from '@avdar/domain';

import { type Html, html } from '../html';
import { getReceiptPath, renderError } from './layout';
import type { PosProduct, TerminalState } from './terminalState';

function renderProduct(
  { productId, name, imageUrl, availableQty }: PosProduct,
  requiredQty: number,
): Html {
  return html`${imageUrl && html`<img src="${imageUrl}" alt="" />`}
    <div class="grow">
      <div>${localizeText(name, 'en')}</div>
      <small class="${availableQty < requiredQty ? 'error' : 'muted'}"
        >${productId} · ${availableQty} in this store</small
      >
    </div>`;
}

function renderLine(line: TerminalState['lines'][number]): Html {
  const { productId, qty } = line;
  const renderStep = (delta: number, label: string, symbol: string): Html =>
    html`<button
      class="secondary"
      name="command"
      value="${delta}:${productId}"
      aria-label="${label}"
    >
      ${symbol}
    </button>`;
  return html`<li class="line" aria-label="${localizeText(line.name, 'en')}">
    <input type="hidden" name="productId" value="${productId}" />
    <input type="hidden" name="qty" value="${qty}" />
    <label class="item">
      <input
        type="checkbox"
        name="selectedId"
        value="${productId}"
        ${line.isSelected && 'checked'}
      />
      ${renderProduct(line, qty)}
    </label>
    <div class="row">
      <div class="stepper">
        ${renderStep(-1, 'Decrease quantity', '−')}<b>${qty}</b>${renderStep(1, 'Increase quantity', '+')}
      </div>
      <label class="price"
        >Unit price, ₮<input
          name="unitPrice"
          value="${line.unitPrice}"
          inputmode="numeric"
      /></label>
      <label class="grow"
        >Serial numbers<input name="serials" value="${line.serials}"
      /></label>
      ${renderStep(-qty, 'Remove', 'Remove')}
    </div>
  </li>`;
}

function renderCustomer({ form, stores }: TerminalState): Html {
  return html`<section class="row">
    <label
      >Store<select name="storeId">
        ${stores.map(({ id, nameMn, nameEn }) => html`<option value="${id}" ${id === form.storeId && 'selected'}>${nameEn || nameMn}</option>`)}
      </select></label
    >
    <label class="grow"
      >Cart code<input
        name="code"
        value="${form.code}"
        inputmode="numeric"
        placeholder="12 digits from the Cart screen"
    /></label>
    <button>Open cart</button>
    <a
      class="action"
      href="/dev/pos?storeId=${encodeURIComponent(form.storeId)}"
      >New sale</a
    >
  </section>`;
}

function renderLines({ cart, lines }: TerminalState): Html {
  const cartTitle = cart?.customer
    ? `Cart of ${cart.customer.displayName || 'a signed-in customer'}`
    : 'Cart of a guest';
  return html`<section>
    <h2>${cart ? cartTitle : 'Walk-in sale'}</h2>
    <ul aria-label="Sale lines">
      ${lines.map(renderLine)}
    </ul>
    ${lines.length === 0 && html`<p class="muted">${cart ? 'The cart is empty.' : 'Open a cart by its code, or add a product below.'}</p>`}
  </section>`;
}

function renderSearch({ form, searchResults }: TerminalState): Html {
  const items = searchResults.map(
    product =>
      html`<li class="item">
        ${renderProduct(product, 1)}<b>${formatMoney(product.price)}</b>
        <button class="secondary" name="command" value="1:${product.productId}">
          Add
        </button>
      </li>`,
  );
  return html`<section>
    <div class="row">
      <label class="grow"
        >Find a product<input
          type="search"
          name="query"
          value="${form.query}"
          placeholder="Name or id"
      /></label>
      <button class="secondary">Search</button>
    </div>
    <ul aria-label="Search results">
      ${items}
    </ul>
    ${form.query && items.length === 0 && html`<p class="muted">No products match.</p>`}
  </section>`;
}

function renderPayment({ form, cart, lines }: TerminalState): Html {
  const pendingNumbers = cart?.pendingOrders
    .map(order => formatOrderNumber(order.number))
    .join(', ');
  return html`<section class="payment">
    <h2>Payment</h2>
    ${
      cart?.customer
        ? html`<label
            >Points to spend (balance
            ${formatInteger(cart.customer.pointsBalance)})<input
              name="points"
              value="${form.points}"
              inputmode="numeric"
              placeholder="0"
          /></label>`
        : html`<label
            >Phone number, to earn points<input
              type="tel"
              name="phone"
              value="${form.phone}"
              placeholder="Optional"
          /></label>`
    }
    ${
      pendingNumbers &&
      html`<label class="item notice"
        ><input
          type="checkbox"
          name="overridePayment"
          ${form.overridePayment && 'checked'}
        />Override the open online payment of order ${pendingNumbers}</label
      >`
    }
    <label>Amount due<output class="amount" name="total"></output></label>
    <button name="command" value="sell" ${lines.length === 0 && 'disabled'}>
      Complete sale
    </button>
  </section>`;
}

function renderRecentSales({ form, recentSales }: TerminalState): Html {
  const items = recentSales.map(
    ({ number, total, isVoided }) =>
      html`<li class="item">
        <a class="grow" href="${getReceiptPath(form.storeId, number)}"
          >${formatOrderNumber(number)}</a
        >
        ${isVoided ? html`<span class="muted">Voided</span>` : formatMoney(total)}
      </li>`,
  );
  return html`<section>
    <h2>Recent sales</h2>
    <ul>
      ${items}
    </ul>
  </section>`;
}

export function renderTerminalPage(state: TerminalState): Html {
  return html`<form method="post" action="/dev/pos" autocomplete="off">
      <input type="hidden" name="saleKey" value="${state.form.saleKey}" />
      <input type="hidden" name="openedCode" value="${state.form.code}" />
      <input type="hidden" name="cartVersion" value="${state.cart?.version}" />
      <input type="hidden" name="operationId" value="${randomUUID()}" />
      ${renderCustomer(state)}
      ${state.errorMessage && renderError(state.errorMessage)}
      <div class="columns">
        <div>${renderLines(state)}${renderSearch(state)}</div>
        <div>
          ${renderPayment(state)}${state.recentSales.length > 0 && renderRecentSales(state)}
        </div>
      </div>
    </form>
    <script type="module" src="/dev/pos/terminal.js"></script>`;
}
