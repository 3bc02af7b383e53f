import { type Department, NO_YES } from '../template';

const CONTROLS = ['Механик|Dial', 'Товчлуурт|Buttons', 'Мэдрэгчтэй|Touch'];
const MATERIALS = ['Хуванцар|Plastic', 'Зэвэрдэггүй ган|Stainless steel'];

export const KITCHEN: Department = {
  name: 'Гал тогооны хэрэгсэл|Kitchen Appliances',
  categories: {
    microwaves: {
      name: 'Богино долгионы зуух|Microwaves',
      title: 'богино долгионы зуух, {volume}|Microwave Oven, {volume}',
      brands: {
        Samsung: 'MS*?####??',
        LG: 'MS*##??',
        Panasonic: 'NN-ST##??',
        Midea: 'EM*#??',
        Toshiba: 'MW#-?*??',
      },
      priceRange: [210, 720],
      warrantyMonths: 12,
      colors: ['black', 'white', 'silver', 'red'],
      specs: {
        volume: [20, 23, 25, 32],
        power: [700, 800, 1000],
        programs: [5, 8, 12],
        width: [44, 49, 52],
      },
    },
    kettles: {
      name: 'Ус буцалгагч|Kettles',
      title: 'ус буцалгагч данх, {volume}|Electric Kettle, {volume}',
      brands: {
        Philips: 'HD93##/#0',
        Tefal: 'KI###?',
        Bosch: 'TWK#?###',
        Midea: 'MK-##?##',
        "De'Longhi": 'KB?###1',
      },
      priceRange: [48, 260],
      warrantyMonths: 12,
      colors: ['silver', 'white', 'black', 'red', 'green', 'beige'],
      specs: {
        volume: [1, 1.5, 1.7, 2],
        power: [1500, 1800, 2200],
        material: MATERIALS,
        keep_warm: NO_YES,
      },
    },
    'rice-cookers': {
      name: 'Будаа агшаагч|Rice Cookers',
      title: 'будаа агшаагч, {volume}|Rice Cooker, {volume}',
      brands: {
        Cuckoo: 'CR-0###?',
        Panasonic: 'SR-??1#8',
        Philips: 'HD45##/#0',
        Midea: 'MB-FS#0##',
        Toshiba: 'RC-1#???',
      },
      priceRange: [95, 680],
      warrantyMonths: 12,
      colors: ['white', 'red', 'black', 'beige'],
      specs: {
        volume: [1, 1.8, 3, 5],
        power: [500, 700, 900],
        programs: [3, 8, 12],
        weight: [2.4, 3.5, 4.8],
      },
    },
    blenders: {
      name: 'Холигч|Blenders',
      title: 'холигч, {power}|Blender, {power}',
      brands: {
        Philips: 'HR2###/#0',
        Tefal: 'BL###?',
        Braun: 'JB###0',
        Bosch: 'MMB####?',
      },
      priceRange: [95, 590],
      warrantyMonths: 12,
      colors: ['black', 'white', 'silver', 'red'],
      specs: {
        power: [450, 600, 1000, 1500],
        volume: [1, 1.5, 2],
        programs: [2, 3, 5],
        material: ['Хуванцар|Plastic', 'Шил|Glass'],
      },
    },
    'air-fryers': {
      name: 'Тосгүй шарагч|Air Fryers',
      title: 'тосгүй шарагч, {volume}|Air Fryer, {volume}',
      brands: {
        Philips: 'HD92##/#0',
        Tefal: 'Easy Fry EY###?',
        Xiaomi: 'MAF##?',
        Ninja: 'AF##0??',
      },
      priceRange: [180, 790],
      warrantyMonths: 12,
      colors: ['black', 'white', 'green', 'grey'],
      specs: {
        volume: [3.5, 4.5, 6, 8],
        power: [1400, 1700, 2200],
        programs: [6, 8, 12],
        control: CONTROLS,
        wifi: NO_YES,
      },
    },
    'coffee-machines': {
      name: 'Кофе чанагч|Coffee Machines',
      title: '{type} кофе чанагч|{type} Coffee Machine',
      brands: {
        "De'Longhi": '(EN|EC|ECAM)###.?',
        Philips: 'EP####/#0',
        Krups: '(XN|XP|EA)###?',
        Breville: 'BES###?',
      },
      priceRange: [340, 3100],
      warrantyMonths: 24,
      colors: ['silver', 'black', 'red', 'beige'],
      specs: {
        type: [
          'Капсултай|Capsule',
          'Эспрессо|Espresso',
          'Бүрэн автомат|Bean-to-cup',
        ],
        pressure: [15, 19],
        volume: [0.8, 1.2, 1.8],
        power: [1200, 1450, 1600],
        control: CONTROLS,
      },
    },
    toasters: {
      name: 'Талх шарагч|Toasters',
      title: 'талх шарагч|Toaster',
      brands: {
        Philips: 'HD26##/#0',
        Tefal: 'TT###?',
        Bosch: 'TAT#?###',
        Braun: 'HT###0',
      },
      priceRange: [70, 270],
      warrantyMonths: 12,
      colors: ['silver', 'red', 'blue', 'beige', 'black'],
      specs: {
        power: [750, 850, 1000],
        programs: [5, 7, 8],
        material: MATERIALS,
        keep_warm: NO_YES,
      },
    },
  },
};
