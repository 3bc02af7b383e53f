import { type Department, NO_YES } from '../template';

export const AUDIO_VIDEO: Department = { name: 'Дуу, дүрс|Audio & Video', categories: {
televisions: { name: 'Телевизор|Televisions', title: '{screen_size} {resolution} {panel} ухаалаг телевизор|{screen_size} {resolution} {panel} Smart TV',
 brands: { Samsung: 'QA*Q#0??', LG: '*(UT|NANO|QNED)8#??', Sony: 'Bravia K-*X#0?', TCL: '*(P|C)##5', Hisense: '*(A|U)#??', Xiaomi: 'L*M#-??' },
 priceRange: [520, 9500], warrantyMonths: 24, colors: ['black', 'silver', 'grey'],
 specs: { screen_size: [32, 43, 50, 55, 65, 75, 85], resolution: ['Full HD', '4K', '4K', '4K'], panel: ['LED', 'QLED', 'Mini LED', 'OLED'], refresh_rate: [60, 120, 144], ports: [2, 3, 4], energy_class: ['A', 'A+'] } },
soundbars: { name: 'Саундбар|Soundbars', title: '{channels} саундбар, {power}|{channels} Soundbar, {power}',
 brands: { Samsung: 'HW-Q##0?', LG: 'S#0??', Sony: 'HT-S##0?', JBL: 'Cinema SB##0?', Yamaha: 'SR-?#0?' },
 priceRange: [320, 2900], warrantyMonths: 12, colors: ['black', 'grey', 'white'],
 specs: { power: [120, 200, 320, 450, 600], type: ['Дан|Bar only', 'Сабвуфертэй|With subwoofer', 'Бүрэн иж бүрдэл|Surround set'], channels: ['2.1 ch', '3.1 ch', '5.1 ch', '7.1 ch'], connection: ['HDMI ARC', 'HDMI eARC'], wifi: NO_YES } },
speakers: { name: 'Чанга яригч|Speakers', title: 'Bluetooth чанга яригч, {power}|Bluetooth Speaker, {power}',
 brands: { Sony: 'SRS-X?##', Edifier: 'MP##0?', Anker: 'Soundcore A3###', LG: 'XBOOM X?#?', Philips: 'TAS####' },
 priceRange: [110, 1500], warrantyMonths: 12, colors: ['black', 'navy', 'red', 'green', 'beige'],
 specs: { power: [10, 20, 40, 80, 160], type: ['Авсаархан|Compact', 'Ширээний|Tabletop', 'Үдэшлэгийн|Party'], battery_life: [8, 12, 20, 24], water_resistance: ['IPX4', 'IP67'], wifi: NO_YES } },
headphones: { name: 'Чихэвч|Headphones', title: 'утасгүй чихэвч|Wireless Headphones',
 brands: { Sony: 'WH-(CH|XB)##0?', JBL: '(Tune|Live) ##0NC', Sennheiser: 'HD ##0BT', Philips: 'TAH####', Edifier: 'W##0NB' },
 priceRange: [95, 1300], warrantyMonths: 12, colors: ['black', 'white', 'navy', 'beige', 'pink'],
 specs: { battery_life: [20, 30, 40, 50, 70], noise_cancelling: NO_YES, connection: ['Bluetooth 5.2', 'Bluetooth 5.4'], weight: [0.19, 0.22, 0.25] } },
projectors: { name: 'Проектор|Projectors', title: '{resolution} проектор|{resolution} Projector',
 brands: { Epson: 'EH-TW###0', BenQ: 'TK##0?', ViewSonic: 'PX7##?', Optoma: 'UHD##?' },
 priceRange: [950, 6800], warrantyMonths: 24, colors: ['white', 'black', 'silver'],
 specs: { brightness: [2000, 2800, 3400, 4000], resolution: ['Full HD', '4K'], ports: [1, 2, 3], wifi: NO_YES, noise_level: [35, 30, 26] } },
} };
