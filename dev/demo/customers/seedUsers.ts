import type { Database } from '@avdar/database';

import { DEMO_CUSTOMER_PHONE } from '../testLogins';

export interface DemoUsers {
  demoCustomerId: string;
  /** The author of the shop's own posts. */
  shopUserId: string;
  reviewerIds: string[];
}

export const GIVEN_NAMES =
  'Номин Тэмүүлэн Хулан Бат-Эрдэнэ Анужин Ганболд Сарнай Билгүүн Оюунаа Мөнхбат Энхжин Төгөлдөр Цэцэгмаа Отгонбаяр Мишээл Дөлгөөн Уянга Анар Золбоо Болормаа Нарантуяа Чингүүн Марал Ганзориг Ариунаа Хүслэн Солонго Батбаяр Ундрах Эрдэнэбат Саруул'.split(
    ' ',
  );
const INITIALS = 'БГДЭМНОСТЦ';
const REVIEWER_COUNT = 300;
const FIRST_PHONE_NUMBER = 60_100_000;

export async function seedUsers(database: Database): Promise<DemoUsers> {
  const reviewerNames = Array.from(
    { length: REVIEWER_COUNT },
    (_, index) =>
      `${INITIALS[index % INITIALS.length]}. ${GIVEN_NAMES[index % GIVEN_NAMES.length]}`,
  );
  const users = await database
    .insertInto('users')
    .values([
      { phone: `+976${DEMO_CUSTOMER_PHONE}`, displayName: 'Б. Сувд' },
      ...['Avdar', ...reviewerNames].map((displayName, index) => ({
        phone: `+976${FIRST_PHONE_NUMBER + index}`,
        displayName,
      })),
    ])
    .returning('id')
    .execute();
  const [demoCustomerId, shopUserId, ...reviewerIds] = users.map(
    ({ id }) => id,
  );
  return {
    demoCustomerId: demoCustomerId!,
    shopUserId: shopUserId!,
    reviewerIds,
  };
}
