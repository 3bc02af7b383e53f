import { type Department, NO_YES } from '../template';

const ENERGY_CLASSES = ['A', 'A+', 'A++', 'A+++'];

export const MAJOR_APPLIANCES: Department = { name: 'Том цахилгаан бараа|Major Appliances', categories: {
refrigerators: { name: 'Хөргөгч|Refrigerators', title: '{type} хөргөгч, {volume}|{type} Refrigerator, {volume}',
 brands: { Samsung: '(RT|RB|RS)##?####??', LG: 'GC-B###????', Bosch: 'KGN##??#0', Haier: 'HRF-###??', Midea: 'MDRB###???', Hisense: 'RB###N4??' },
 priceRange: [850, 5600], warrantyMonths: 36, colors: ['silver', 'white', 'black', 'beige'],
 specs: { volume: [210, 260, 310, 360, 450, 540, 640], type: ['Дээд хөлдөөгчтэй|Top-freezer', 'Доод хөлдөөгчтэй|Bottom-freezer', 'Зэрэгцээ хаалгатай|Side-by-side'], no_frost: NO_YES, inverter: NO_YES, energy_class: ENERGY_CLASSES, height: [145, 170, 185], noise_level: [42, 39, 36] } },
freezers: { name: 'Хөлдөөгч|Freezers', title: '{type} хөлдөөгч, {volume}|{type} Freezer, {volume}',
 brands: { Haier: 'HCE*??', Midea: 'MDRC*???', Hisense: 'FC*D4??', Beko: 'HSM*#0?' },
 priceRange: [520, 2100], warrantyMonths: 24, colors: ['white', 'silver', 'grey'],
 specs: { volume: [100, 150, 200, 300, 420], type: ['Хэвтээ|Chest', 'Шилэн тагтай|Glass-top', 'Босоо|Upright'], energy_class: ENERGY_CLASSES, no_frost: NO_YES, noise_level: [42, 39] } },
'washing-machines': { name: 'Угаалгын машин|Washing Machines', title: 'бүрэн автомат угаалгын машин, {load}|Washing Machine, {load}',
 brands: { Samsung: 'WW*T###0??', LG: 'F#V#??#?', Bosch: 'WGA###?0', Haier: 'HW*-BP####', Midea: 'MF#00W*??', Electrolux: 'EW#F###?' },
 priceRange: [820, 3500], warrantyMonths: 36, colors: ['white', 'silver', 'grey', 'black'],
 specs: { load: [6, 7, 8, 9, 10, 12], spin_speed: [1000, 1200, 1400], programs: [12, 14, 16], inverter: NO_YES, energy_class: ENERGY_CLASSES, depth: [45, 55, 60], wifi: NO_YES } },
dishwashers: { name: 'Аяга таваг угаагч|Dishwashers', title: 'аяга таваг угаагч|Dishwasher',
 brands: { Bosch: 'SMS#???##', Midea: 'MFD##S##0?', Beko: 'DVN##?#0', Electrolux: 'ESF###0??' },
 priceRange: [1050, 3200], warrantyMonths: 24, colors: ['silver', 'white', 'black'],
 specs: { place_settings: [9, 10, 13, 14], width: [45, 60], programs: [5, 6, 8], noise_level: [49, 46, 42], energy_class: ENERGY_CLASSES } },
cookers: { name: 'Цахилгаан зуух|Cookers', title: '{type} цахилгаан зуух|{type} Cooker',
 brands: { Gorenje: 'GEC#?#0??', Hansa: 'FCC?#####', Beko: 'FSM##?#0', Bosch: 'HKR##?##0' },
 priceRange: [780, 3100], warrantyMonths: 24, colors: ['white', 'silver', 'black', 'beige'],
 specs: { type: ['Ширмэн плиткатай|Solid-plate', 'Керамик|Ceramic', 'Индукцэн|Induction'], volume: [55, 65, 72], width: [50, 60], programs: [4, 8, 11], power: [7000, 8500, 10000] } },
} };
