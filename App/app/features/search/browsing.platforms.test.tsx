import { fireEvent, screen } from '@testing-library/react-native';

import { navigationRef } from '@app/navigation';
import { preloadScreens } from '@app/navigation/screens';

import { renderApp } from '../../../jest/renderApp';

const SAMSUNG = { mn: 'Samsung', en: 'Samsung' };
const PRODUCT = {
  id: 'tv-1',
  name: { mn: 'Samsung зурагт', en: 'Samsung TV' },
  brandId: 'samsung',
  brandName: 'Samsung',
  categoryId: 'televisions',
  price: 1_299_900,
  images: ['/media/products/a-1200.webp', '/media/products/b-1200.webp'],
  ratingAvg: 0,
  ratingCount: 0,
  availability: 'deliverable',
};

const PAGE = {
  items: [PRODUCT],
  nextCursor: null,
  totalCount: 1,
  fullMatchCount: 1,
  correctedQuery: null,
  droppedWords: [],
  facets: {
    brands: [{ value: 'samsung', label: SAMSUNG, count: 1 }],
    categories: [],
    specs: [],
    price: null,
    inStockCount: 1,
  },
};

const FILTERED_ROUTE =
  'GET /products?q=tv&brand=samsung&inStock=true&maxPrice=2000000';
const routes = {
  'GET /products/tv-1': {
    ...PRODUCT,
    specRows: [],
    categoryPath: [],
    active: true,
  },
  'GET /products?q=tv&limit=36': PAGE,
  [`${FILTERED_ROUTE}&limit=1`]: PAGE,
  [`${FILTERED_ROUTE}&limit=36`]: PAGE,
};

beforeAll(preloadScreens);

test('a shopper searches, filters in the sheet and opens a product', async () => {
  await renderApp({ routes });
  const input = await screen.findByLabelText('Search products');
  fireEvent.changeText(input, 'tv');
  fireEvent(input, 'submitEditing');

  fireEvent.press(await screen.findByRole('button', { name: 'Filters' }));
  fireEvent.press(await screen.findByRole('checkbox', { name: /Samsung/ }));
  fireEvent.press(screen.getByRole('switch', { name: 'In stock' }));
  fireEvent.changeText(screen.getByLabelText('Price: Max'), '2 000 000₮');
  fireEvent.press(await screen.findByRole('button', { name: 'Show 1 item' }));
  expect(navigationRef.getCurrentRoute().params).toEqual({
    q: ['tv'],
    brand: ['samsung'],
    inStock: ['true'],
    maxPrice: ['2000000'],
  });

  fireEvent.press(await screen.findByRole('link', { name: /Samsung TV/ }));
  fireEvent.press(
    await screen.findByRole('button', { name: 'Increase quantity' }),
  );
  expect(screen.getByTestId('photo-0')).toBeOnTheScreen();
  // On a phone, pressing the button does not blur the input.
  fireEvent.changeText(screen.getByLabelText('Quantity'), '12');
  fireEvent.press(screen.getByRole('button', { name: 'Add to cart' }));
  expect(await screen.findByRole('tab', { name: /Cart.*12/ })).toBeVisible();
});
