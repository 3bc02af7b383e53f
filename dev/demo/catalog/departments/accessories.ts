import { type Department, NO_YES } from '../template';

const BRANDS = {
  Anker: 'A####',
  Ugreen: '??###',
  Baseus: '??-###',
  Belkin: '??0##',
};
const CHARGING_STANDARDS = ['Quick Charge', 'Power Delivery'];

export const ACCESSORIES: Department = {
  name: 'Дагалдах хэрэгсэл|Accessories',
  categories: {
    'phone-cases': {
      name: 'Гар утасны гэр|Phone Cases',
      title: '{compatibility} гар утасны гэр|Phone Case for {compatibility}',
      brands: {
        Spigen: 'ACS0####',
        Ringke: 'Onyx ?###',
        Nillkin: 'NL-####',
        Baseus: 'ARYT###',
      },
      priceRange: [18, 110],
      warrantyMonths: 0,
      colors: ['black', 'blue', 'pink', 'green', 'yellow', 'brown'],
      specs: {
        material: ['Хуванцар|Plastic', 'Силикон|Silicone', 'Арьс|Leather'],
        compatibility: [
          'Redmi Note 14',
          'Galaxy A56',
          'iPhone 15',
          'Galaxy S25',
          'iPhone 16 Pro',
        ],
        type: [
          'Хээтэй|Patterned',
          'Хамгаалалттай|Rugged',
          'Соронзтой|Magnetic',
        ],
        wireless_charging: NO_YES,
      },
    },
    'hdmi-cables': {
      name: 'HDMI кабель|HDMI Cables',
      title:
        'телевизорын HDMI кабель, {cable_length}|HDMI Cable for TV, {cable_length}',
      brands: BRANDS,
      priceRange: [12, 95],
      warrantyMonths: 6,
      colors: ['black', 'grey', 'navy', 'red'],
      specs: {
        cable_length: [1, 1.5, 2, 3, 5],
        standard: ['HDMI 2.0', 'HDMI 2.1'],
        resolution: ['4K', '8K'],
        material: ['Хуванцар|Plastic', 'Нейлон|Nylon'],
      },
    },
    'power-banks': {
      name: 'Зөөврийн цэнэглэгч|Power Banks',
      title: 'зөөврийн цэнэглэгч, {battery}|Power Bank, {battery}',
      brands: BRANDS,
      priceRange: [45, 320],
      warrantyMonths: 12,
      colors: ['black', 'white', 'blue', 'purple'],
      specs: {
        battery: [5000, 10000, 20000, 27000],
        power: [15, 22, 65],
        ports: [2, 3],
        standard: CHARGING_STANDARDS,
        wireless_charging: NO_YES,
      },
    },
    chargers: {
      name: 'Цэнэглэгч|Chargers',
      title: 'хурдан цэнэглэгч, {power}|Fast Charger, {power}',
      brands: BRANDS,
      priceRange: [28, 210],
      warrantyMonths: 12,
      colors: ['white', 'black', 'blue', 'purple'],
      specs: {
        power: [20, 30, 45, 65, 100],
        type: [
          'Нэг оролттой|Single-port',
          'Хоёр оролттой|Dual-port',
          'Гурван оролттой|Triple-port',
        ],
        standard: CHARGING_STANDARDS,
        connection: ['USB-C'],
      },
    },
  },
};
