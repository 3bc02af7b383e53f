import type { Database } from '@avdar/database';
import {
  calculateDeliveryFee,
  type OrderStatus,
  WAREHOUSE_ID,
} from '@avdar/domain';

import {
  insertOrder,
  type OrderOptions,
  TEST_ADDRESS,
} from '../../testing/orders';
import type { DemoCatalog } from '../catalog/generateCatalog';
import type { DemoProduct } from '../catalog/generateProduct';

const DAY_MS = 86_400_000;

interface DemoOrder extends Pick<
  OrderOptions,
  'storeId' | 'channel' | 'pointsUsed'
> {
  ageDays: number;
  status: OrderStatus;
  categoryIds: string[];
}

/** Oldest first. The first order's 12-month warranty has ended, and the second's ends within a month. */
const ORDERS: DemoOrder[] = [
  { ageDays: 430, status: 'delivered', categoryIds: ['kettles'] },
  {
    ageDays: 352,
    status: 'picked_up',
    categoryIds: ['smartphones', 'phone-cases'],
    storeId: 'ub-central',
    channel: 'store',
  },
  {
    ageDays: 140,
    status: 'delivered',
    categoryIds: ['televisions', 'tv-stands', 'hdmi-cables'],
  },
  {
    ageDays: 45,
    status: 'picked_up',
    categoryIds: ['air-purifiers'],
    storeId: 'ub-zaisan',
    pointsUsed: 20_000,
  },
  {
    ageDays: 12,
    status: 'cancelled',
    categoryIds: ['blenders'],
    pointsUsed: 5000,
  },
  { ageDays: 6, status: 'expired', categoryIds: ['earbuds'] },
  { ageDays: 0.95, status: 'shipped', categoryIds: ['sofas', 'lamps'] },
  {
    ageDays: 0.8,
    status: 'ready_for_pickup',
    categoryIds: ['headphones'],
    storeId: 'ub-central',
  },
  { ageDays: 0.2, status: 'processing', categoryIds: ['chests'] },
  { ageDays: 0.02, status: 'paid', categoryIds: ['air-fryers'] },
  { ageDays: 0, status: 'pending_payment', categoryIds: ['toasters'] },
];
const WISHLIST_CATEGORY_IDS = [
  'coffee-machines',
  'armchairs',
  'robot-vacuums',
  'cameras',
];

export async function seedDemoCustomer(
  database: Database,
  userId: string,
  catalog: DemoCatalog,
): Promise<void> {
  const zone = catalog.deliveryZones.find(
    ({ province }) => province === TEST_ADDRESS.province,
  )!;

  function findStockedProducts(
    categoryIds: string[],
    locationId: string,
  ): DemoProduct[] {
    const stockedIds = new Set(
      catalog.stock
        .filter(row => row.locationId === locationId && row.qty > 3)
        .map(row => row.productId),
    );
    return categoryIds.map(categoryId =>
      catalog.products.find(
        product =>
          product.categoryId === categoryId && stockedIds.has(product.id),
      )!,
    );
  }

  for (const { ageDays, categoryIds, ...options } of ORDERS) {
    const products = findStockedProducts(
      categoryIds,
      options.storeId ?? WAREHOUSE_ID,
    );
    const subtotal = products.reduce((sum, { price }) => sum + price, 0);
    await insertOrder(database, {
      ...options,
      userId,
      lines: products.map(({ id, warrantyMonths }) => ({
        productId: id,
        serials:
          options.status === 'picked_up' && warrantyMonths > 0
            ? [`R58${id}K`]
            : [],
      })),
      deliveryFee: options.storeId ? 0 : calculateDeliveryFee(zone, subtotal),
      createdAt: new Date(Date.now() - ageDays * DAY_MS).toISOString(),
    });
  }

  await database
    .insertInto('addresses')
    .values([
      { ...TEST_ADDRESS, userId, label: 'Гэр', isDefault: true },
      {
        ...TEST_ADDRESS,
        userId,
        label: 'Ажил',
        district: 'Сүхбаатар',
        khoroo: '1',
        detail: 'Олимпийн гудамж 19, 7 давхар, 704 тоот',
      },
      {
        userId,
        label: 'Аав, ээжийнх',
        province: 'MN-037',
        district: 'Дархан',
        khoroo: '9-р баг',
        detail: '5-р байр, 18 тоот',
        phone: '+97688114455',
      },
    ])
    .execute();
  await database
    .insertInto('wishlistItems')
    .values(
      findStockedProducts(WISHLIST_CATEGORY_IDS, WAREHOUSE_ID).map(
        ({ id }) => ({ userId, productId: id }),
      ),
    )
    .execute();
}
