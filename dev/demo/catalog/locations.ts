import {
  CAPITAL_PROVINCE_CODE,
  type DeliveryZone,
  PROVINCES,
} from '@avdar/domain';

import { parseTextPair, type TextPair } from './template';

type StoreEntry = [
  id: string,
  province: string,
  name: TextPair,
  address: TextPair,
  lat: number,
  lng: number,
];

const STORE_ENTRIES: StoreEntry[] = [
  [
    'ub-central',
    'MN-1',
    'Төв салбар|Central',
    'Чингэлтэй дүүрэг, 3-р хороо, Энхтайваны өргөн чөлөө 38|38 Peace Avenue, Khoroo 3, Chingeltei',
    47.9168,
    106.9055,
  ],
  [
    'ub-khoroolol',
    'MN-1',
    'Хороолол салбар|Khoroolol',
    'Баянгол дүүрэг, 13-р хороо, Ард Аюушийн өргөн чөлөө 21|21 Ard Ayush Avenue, Khoroo 13, Bayangol',
    47.9226,
    106.8712,
  ],
  [
    'ub-zaisan',
    'MN-1',
    'Зайсан салбар|Zaisan',
    'Хан-Уул дүүрэг, 11-р хороо, Зайсангийн гудамж 54|54 Zaisan Street, Khoroo 11, Khan-Uul',
    47.8872,
    106.9118,
  ],
  [
    'ub-sansar',
    'MN-1',
    'Сансар салбар|Sansar',
    'Баянзүрх дүүрэг, 4-р хороо, Их тойруу 17|17 Ikh Toiruu, Khoroo 4, Bayanzurkh',
    47.9239,
    106.9392,
  ],
  [
    'ub-yarmag',
    'MN-1',
    'Яармаг салбар|Yarmag',
    'Хан-Уул дүүрэг, 8-р хороо, Наадамчдын зам 120|120 Naadamchid Road, Khoroo 8, Khan-Uul',
    47.8691,
    106.8263,
  ],
  [
    'ub-sapporo',
    'MN-1',
    'Саппоро салбар|Sapporo',
    'Сонгинохайрхан дүүрэг, 12-р хороо, Энхтайваны өргөн чөлөө 112|112 Peace Avenue, Khoroo 12, Songinokhairkhan',
    47.9141,
    106.8523,
  ],
  [
    'darkhan',
    'MN-037',
    'Дархан салбар|Darkhan',
    'Дархан сум, 12-р баг, Залуучуудын өргөн чөлөө 8|8 Youth Avenue, Bag 12, Darkhan',
    49.4685,
    105.9571,
  ],
  [
    'erdenet',
    'MN-035',
    'Эрдэнэт салбар|Erdenet',
    'Баян-Өндөр сум, Уурхайчин баг, Сүхбаатарын гудамж 5|5 Sukhbaatar Street, Uurkhaichin Bag, Bayan-Undur',
    49.0278,
    104.0446,
  ],
  [
    'choibalsan',
    'MN-061',
    'Чойбалсан салбар|Choibalsan',
    'Хэрлэн сум, 6-р баг, Төв гудамж 14|14 Central Street, Bag 6, Kherlen',
    48.0706,
    114.5228,
  ],
  [
    'murun',
    'MN-041',
    'Мөрөн салбар|Murun',
    'Мөрөн сум, 8-р баг, Дэлгэрмөрөнгийн гудамж 3|3 Delgermurun Street, Bag 8, Murun',
    49.6356,
    100.1553,
  ],
  [
    'dalanzadgad',
    'MN-053',
    'Даланзадгад салбар|Dalanzadgad',
    'Даланзадгад сум, 3-р баг, Гурвансайханы гудамж 9|9 Gurvansaikhan Street, Bag 3, Dalanzadgad',
    43.5708,
    104.425,
  ],
  [
    'khovd',
    'MN-043',
    'Ховд салбар|Khovd',
    'Жаргалант сум, Буянт баг, Амарсанаагийн гудамж 2|2 Amarsanaa Street, Buyant Bag, Jargalant',
    48.0056,
    91.6419,
  ],
];

export const STORES = STORE_ENTRIES.map(
  ([id, province, namePair, addressPair, lat, lng]) => {
    const name = parseTextPair(namePair);
    const address = parseTextPair(addressPair);
    return {
      id,
      province,
      nameMn: name.mn,
      nameEn: `${name.en} store`,
      addressMn: address.mn,
      addressEn: address.en,
      lat,
      lng,
      hours: province === CAPITAL_PROVINCE_CODE ? '10:00–21:00' : '10:00–19:00',
    };
  },
);

const NEAR_PROVINCES = ['MN-047', 'MN-037', 'MN-035', 'MN-049', 'MN-064'];
const FAR_PROVINCES = ['MN-071', 'MN-043', 'MN-046', 'MN-057', 'MN-065'];

export const DELIVERY_ZONES = PROVINCES.map(
  ({ code: province }): DeliveryZone => {
    if (province === CAPITAL_PROVINCE_CODE) {
      return { province, fee: 10_000, freeOver: 500_000, etaDays: 1 };
    }
    if (NEAR_PROVINCES.includes(province)) {
      return { province, fee: 25_000, freeOver: 1_500_000, etaDays: 3 };
    }
    if (FAR_PROVINCES.includes(province)) {
      return { province, fee: 70_000, freeOver: null, etaDays: 7 };
    }
    return { province, fee: 45_000, freeOver: 3_000_000, etaDays: 5 };
  },
);
