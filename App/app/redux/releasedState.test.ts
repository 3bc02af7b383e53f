import { accountFeature } from '@app/features/account/feature';
import { cartFeature } from '@app/features/cart/feature';
import { selectCart } from '@app/features/cart/selectors';
import { syncCart } from '@app/features/cart/sync/startCartSync';
import { catalogFeature } from '@app/features/catalog/feature';
import { checkoutFeature } from '@app/features/checkout/feature';
import { feedFeature } from '@app/features/feed/feature';
import { languageFeature } from '@app/features/language/feature';
import { newPostFeature } from '@app/features/new-post/feature';
import { createBoundedCache } from '@app/features/offline-cache/boundedCache';
import { paymentFeature } from '@app/features/payment/feature';
import { searchFeature } from '@app/features/search/feature';

import {
  createFakeServices,
  createMemoryStorage,
} from '../../jest/createFakeServices';
import { startTestStore } from '../../jest/startTestStore';

// As release 1.0 wrote them. Never edit these rows: add a migration.
const KEYCHAIN_VALUE =
  '{"token":"token-1","user":{"id":"user-1","phone":"+97699112233","displayName":"Сувд","language":"en","pointsBalance":120,"createdAt":"2027-01-07T10:00:00.000Z"}}';
const STORAGE_ROWS = {
  'persist:session': String.raw`{"userId":"\"user-1\"","_persist":"{\"version\":1,\"rehydrated\":true}"}`,
  'persist:language': String.raw`{"setting":"\"mn\"","isUnsaved":"true","_persist":"{\"version\":1,\"rehydrated\":true}"}`,
  'persist:signIn': String.raw`{"phone":"\"+97688114455\"","codeSentAt":"1799316000000","_persist":"{\"version\":1,\"rehydrated\":true}"}`,
  'persist:catalog': String.raw`{"region":"\"MN-035\"","_persist":"{\"version\":1,\"rehydrated\":true}"}`,
  'persist:search': String.raw`{"recentSearches":"[\"зурагт\"]","_persist":"{\"version\":1,\"rehydrated\":true}"}`,
  'persist:feed': String.raw`{"isMuted":"false","_persist":"{\"version\":1,\"rehydrated\":true}"}`,
  'persist:payment': String.raw`{"openPayment":"{\"orderId\":\"order-1\",\"openedAt\":1799316000000}","_persist":"{\"version\":1,\"rehydrated\":true}"}`,
  'persist:checkout': String.raw`{"selection":"{\"fulfilment\":\"pickup\",\"storeId\":\"central\",\"addressId\":null,\"shouldSaveAddress\":true,\"pointsText\":\"100\",\"exclusion\":{\"locationId\":\"central\",\"productIds\":[\"001002\"]}}","draft":"{\"address\":{\"province\":\"MN-1\",\"district\":\"Баянзүрх\",\"khoroo\":\"15\",\"detail\":\"34 тоот\",\"phone\":\"99112233\"},\"guestName\":\"\",\"guestPhone\":\"\"}","placedOrderId":"\"order-1\"","_persist":"{\"version\":1,\"rehydrated\":true}"}`,
  'persist:draft': String.raw`{"mode":"\"media\"","caption":"\"Шинэ буйдан\"","bgColor":"null","items":"[{\"id\":\"item-1\",\"type\":\"image\",\"source\":{\"uri\":\"file:///sofa.jpg\",\"file\":{\"uri\":\"file:///sofa.jpg\",\"name\":\"sofa.jpg\",\"type\":\"image/jpeg\"}},\"upload\":{\"status\":\"uploaded\",\"media\":{\"type\":\"image\",\"url\":\"/media/posts/media-1/image.jpg\",\"width\":1440,\"height\":1920}}},{\"id\":\"item-2\",\"type\":\"video\",\"source\":{\"uri\":\"file:///sofa.mp4\",\"file\":{\"uri\":\"file:///sofa.mp4\",\"name\":\"sofa.mp4\",\"type\":\"video/mp4\"}},\"upload\":{\"status\":\"uploading\"}}]","idempotencyKey":"null","suspendedUserId":"null","_persist":"{\"version\":1,\"rehydrated\":true}"}`,
  'cart/snapshot/user-1':
    '{"serverCart":{"ownerKey":"user-1","version":4,"lines":[{"productId":"001001","qty":1,"price":1299900,"priceAtAdd":1299900,"name":{"mn":"Зурагт","en":"Television"},"imageUrl":null,"active":true,"channel":"app","sortOrder":1,"stock":{"warehouse":12}}],"subtotal":1299900},"rejections":[{"operation":{"id":"0b6f3c52-7d1e-4c0a-9a55-000000000001","productId":"001001","clientId":"0b6f3c52-7d1e-4c0a-9a55-000000000009","type":"remove","baseVersion":3},"line":{"productId":"001001","qty":1,"price":1299900,"priceAtAdd":1299900,"name":{"mn":"Зурагт","en":"Television"},"imageUrl":null,"active":true,"channel":"app","sortOrder":1,"stock":{"warehouse":12},"isStockKnown":true},"sequence":1,"code":"CART_LINE_CHANGED"}],"adjustments":[],"settledIds":["0b6f3c52-7d1e-4c0a-9a55-000000000001"]}',
  'cart/queue/user-1/0b6f3c52-7d1e-4c0a-9a55-000000000002':
    '{"operation":{"id":"0b6f3c52-7d1e-4c0a-9a55-000000000002","productId":"001001","clientId":"0b6f3c52-7d1e-4c0a-9a55-000000000009","type":"add","qty":2},"line":{"productId":"001001","qty":1,"price":1299900,"priceAtAdd":1299900,"name":{"mn":"Зурагт","en":"Television"},"imageUrl":null,"active":true,"channel":"app","sortOrder":1,"stock":{"warehouse":12},"isStockKnown":true},"sequence":2}',
};
const CACHE_ROWS = { '1|1|2|user-1:getAddresses(undefined)': '[]' };

async function startWithReleasedState(features) {
  const services = createFakeServices({
    storage: createMemoryStorage(STORAGE_ROWS),
    cacheStorage: createMemoryStorage(CACHE_ROWS),
  });
  await services.tokenStorage.write(KEYCHAIN_VALUE);
  return { services, ...(await startTestStore(services, features)) };
}

test('the session, language and cache that release 1.0 stored still open', async () => {
  const { services, store } = await startWithReleasedState([languageFeature]);

  expect(store.getState()).toMatchObject({
    session: {
      token: 'token-1',
      user: { displayName: 'Сувд' },
      ownerVersion: 0,
    },
    language: { setting: 'mn' },
  });
  expect(
    await createBoundedCache(services.cacheStorage).read(
      'user-1:getAddresses(undefined)',
    ),
  ).toEqual([]);
});

test('the cart and its queue that release 1.0 stored still open', async () => {
  const { store } = await startWithReleasedState([cartFeature]);
  await store.dispatch(syncCart());

  expect(selectCart(store.getState())).toMatchObject({
    version: 4,
    pendingCount: 1,
    lines: [{ productId: '001001', qty: 3 }],
  });
  expect(store.getState().cart.rejections).toMatchObject([
    { code: 'CART_LINE_CHANGED' },
  ]);
});

test('the drafts, open payment and preferences that release 1.0 stored still open', async () => {
  const { store } = await startWithReleasedState([
    accountFeature,
    catalogFeature,
    checkoutFeature,
    feedFeature,
    newPostFeature,
    paymentFeature,
    searchFeature,
  ]);

  expect(store.getState()).toMatchObject({
    catalog: { region: 'MN-035' },
    checkout: {
      selection: { storeId: 'central', exclusion: { productIds: ['001002'] } },
      draft: { address: { detail: '34 тоот' } },
      placedOrderId: 'order-1',
    },
    draft: {
      caption: 'Шинэ буйдан',
      items: [
        { upload: { media: { url: '/media/posts/media-1/image.jpg' } } },
        { source: { uri: 'file:///sofa.mp4' }, upload: { status: 'failed' } },
      ],
    },
    feed: { isMuted: false },
    payment: { openPayment: { orderId: 'order-1' } },
    search: { recentSearches: ['зурагт'] },
    signIn: { phone: '+97688114455', codeSentAt: 1799316000000 },
  });
});
