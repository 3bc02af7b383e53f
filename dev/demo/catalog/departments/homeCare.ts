import { type Department, NO_YES } from '../template';

const FILTERS = ['EPA 11', 'HEPA 13', 'HEPA 14'];

export const HOME_CARE: Department = {
  name: 'Гэр ахуйн хэрэгсэл|Home Appliances',
  categories: {
    'vacuum-cleaners': {
      name: 'Тоос сорогч|Vacuum Cleaners',
      title: '{type} тоос сорогч|{type} Vacuum Cleaner',
      brands: {
        Samsung: 'VC##?###0',
        Philips: 'FC9###/0#',
        Bosch: 'BGS##??#',
        LG: 'VK###??',
        Electrolux: 'EC#1-#??',
      },
      priceRange: [210, 1700],
      warrantyMonths: 24,
      colors: ['red', 'navy', 'purple', 'grey'],
      specs: {
        type: ['Ууттай|Bagged', 'Уутгүй|Bagless', 'Босоо|Upright'],
        suction: [16000, 20000, 25000],
        filter: FILTERS,
        volume: [3, 1.5, 0.8],
        noise_level: [82, 78, 72],
      },
    },
    'robot-vacuums': {
      name: 'Робот тоос сорогч|Robot Vacuums',
      title: 'робот тоос сорогч|Robot Vacuum',
      brands: {
        Xiaomi: '(E10|S20|X20) BHR####',
        Roborock: '(Q|S)#??',
        Dreame: '(D|L|X)#0 RL?##',
        Ecovacs: 'Deebot (N|T)#0?',
      },
      priceRange: [540, 3400],
      warrantyMonths: 12,
      colors: ['white', 'black', 'silver'],
      specs: {
        suction: [2700, 4000, 6000, 10000],
        type: [
          'Нимгэн|Slim',
          'Лазер мэдрэгчтэй|Laser-guided',
          'Өөрөө цэвэрлэдэг|Self-emptying',
        ],
        run_time: [110, 150, 180],
        coverage: [80, 120, 200],
        battery: [2600, 3200, 5200],
      },
    },
    'air-purifiers': {
      name: 'Агаар цэвэршүүлэгч|Air Purifiers',
      title: 'агаар цэвэршүүлэгч, {coverage}|Air Purifier, {coverage}',
      brands: {
        Xiaomi: 'AC-M##-??',
        Philips: 'AC####/#0',
        Coway: 'AP-1###?',
        Sharp: 'FP-?#0??',
        Winix: 'AZ??##0',
      },
      priceRange: [290, 1800],
      warrantyMonths: 12,
      colors: ['white', 'grey', 'beige', 'black'],
      specs: {
        coverage: [20, 35, 48, 60, 90],
        filter: FILTERS,
        power: [25, 40, 60],
        noise_level: [35, 30, 24],
        wifi: NO_YES,
      },
    },
    heaters: {
      name: 'Халаагуур|Heaters',
      title: '{type} халаагуур, {power}|{type} Heater, {power}',
      brands: {
        Midea: 'NY##-##?',
        "De'Longhi": 'TRRS####',
        Ballu: 'BEC/??-##',
        Electrolux: 'EOH/M-####',
      },
      priceRange: [85, 520],
      warrantyMonths: 12,
      colors: ['white', 'black', 'grey'],
      specs: {
        power: [1000, 1500, 2000, 2500],
        type: [
          'Хэт улаан туяаны|Infrared',
          'Конвектор|Convector',
          'Тосон|Oil-filled',
        ],
        coverage: [10, 15, 20, 25],
        programs: [2, 3],
      },
    },
    'air-conditioners': {
      name: 'Агааржуулагч|Air Conditioners',
      title: 'агааржуулагч, {coverage}|Air Conditioner, {coverage}',
      brands: {
        Gree: 'GWH##???',
        Midea: 'MSAG-##??',
        LG: 'DualCool S##??',
        Haier: 'HSU-##???',
      },
      priceRange: [1150, 3900],
      warrantyMonths: 36,
      colors: ['white', 'silver', 'black'],
      specs: {
        coverage: [20, 35, 50, 70],
        power: [2600, 3500, 5300, 7000],
        inverter: NO_YES,
        noise_level: [30, 24, 19],
        wifi: NO_YES,
      },
    },
    irons: {
      name: 'Индүү|Irons',
      title: 'уурын индүү, {power}|Steam Iron, {power}',
      brands: {
        Philips: 'DST#0##/#0',
        Tefal: 'FV####',
        Braun: 'SI#0##',
        Panasonic: 'NI-?##0',
      },
      priceRange: [65, 360],
      warrantyMonths: 12,
      colors: ['blue', 'purple', 'green', 'black'],
      specs: {
        power: [1800, 2200, 2600, 3000],
        steam_output: [25, 40, 55],
        volume: [0.25, 0.3, 0.35],
        cable_length: [1.8, 2, 2.5],
      },
    },
  },
};
