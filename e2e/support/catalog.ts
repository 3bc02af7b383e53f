import { expect } from '@playwright/test';

export function getSearchInput(page) {
  return page.getByRole('combobox').filter({ visible: true });
}

export function getProductCards(page) {
  return page.getByTestId('product-card').filter({ visible: true });
}

/** Resolves to the mounted cards in reading order; a virtualised list's DOM order is arbitrary. */
export function readProductCards(page) {
  return getProductCards(page).evaluateAll(cards =>
    cards
      .map(card => ({
        path: card.getAttribute('href'),
        text: card.textContent,
        price: Number(
          card
            .querySelector('[data-testid=product-price]')
            .textContent.replace(/\D/g, ''),
        ),
        top: card.getBoundingClientRect().top,
      }))
      .sort((first, second) => first.top - second.top),
  );
}

export async function waitUntilIndexed(shop, productId) {
  await expect
    .poll(async () => (await shop.api.get(`/products/${productId}`)).status)
    .toBe(200);
}
