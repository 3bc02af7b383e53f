import { type Department, NO_YES } from '../template';

export const MOBILE: Department = { name: 'Ухаалаг төхөөрөмж|Mobile & Gadgets', categories: {
smartphones: { name: 'Гар утас|Smartphones', title: '{storage} гар утас|{storage} Smartphone',
 brands: { Samsung: 'Galaxy (A16|A36|A56|S25|S25 Ultra) SM-###?', Apple: 'iPhone (14|15|16|16 Pro|17 Pro) M??#3', Xiaomi: '(Redmi 14C|Redmi Note 14|14T|15) MZB#??', Huawei: '(nova 12|nova 13|Pura 70) ???-LX#', Honor: '(X7c|X9c|200|Magic7) ???-NX#' },
 priceRange: [620, 4300], warrantyMonths: 12, colors: ['black', 'silver', 'blue', 'purple', 'green', 'orange'],
 specs: { storage: [64, 128, 256, 512], ram: [4, 6, 8, 12], screen_size: [6.1, 6.4, 6.7, 6.9], camera: [12, 48, 50], battery: [4000, 4500, 5000], refresh_rate: [60, 90, 120], wireless_charging: NO_YES } },
tablets: { name: 'Таблет|Tablets', title: '{screen_size} {storage} таблет|{screen_size} {storage} Tablet',
 brands: { Apple: '(iPad|iPad Air|iPad Pro) M??#3', Samsung: 'Galaxy Tab (A9|S10 FE|S10) SM-X###', Lenovo: 'Tab TB###??', Huawei: 'MatePad ???-W#9' },
 priceRange: [650, 3600], warrantyMonths: 12, colors: ['grey', 'silver', 'blue', 'pink'],
 specs: { storage: [64, 128, 256, 512], screen_size: [10.1, 11, 12.4, 13], ram: [4, 8, 12], battery: [7000, 8000, 10000], panel: ['IPS', 'OLED'] } },
smartwatches: { name: 'Ухаалаг цаг|Smartwatches', title: 'ухаалаг цаг|Smartwatch',
 brands: { Samsung: 'Galaxy Watch(6|7|8) SM-L###', Huawei: 'Watch (Fit 3|GT 5) ???-B19', Amazfit: '(Bip|Active|Balance) A2###', Garmin: 'Venu 010-02###' },
 priceRange: [240, 1500], warrantyMonths: 12, colors: ['black', 'beige', 'pink', 'green', 'orange'],
 specs: { screen_size: [1.2, 1.4, 1.5, 1.8], battery_life: [40, 72, 168, 336], water_resistance: ['IP68', '5 ATM'], storage: [4, 16, 32], wifi: NO_YES } },
earbuds: { name: 'Утасгүй жижиг чихэвч|Earbuds', title: 'утасгүй жижиг чихэвч|Wireless Earbuds',
 brands: { Samsung: 'Galaxy Buds SM-R###', Xiaomi: 'Redmi Buds M2###E1', JBL: '(Wave|Tune) ##0TWS', Huawei: 'FreeBuds T00##', Anker: 'Soundcore A39##' },
 priceRange: [75, 690], warrantyMonths: 12, colors: ['white', 'black', 'purple', 'blue'],
 specs: { battery_life: [18, 24, 30, 40], noise_cancelling: NO_YES, water_resistance: ['IPX4', 'IP57'], wireless_charging: NO_YES } },
cameras: { name: 'Зургийн аппарат|Cameras', title: '{camera} зургийн аппарат|{camera} Mirrorless Camera',
 brands: { Canon: 'EOS (R50|R10|R8|R6) ####C', Sony: 'Alpha ILCE-(6#00|7M#)??', Nikon: '(Z30|Z50|Z5|Z6) VOA###', Panasonic: 'Lumix DC-S#??' },
 priceRange: [2100, 9800], warrantyMonths: 24, colors: ['black', 'silver', 'white'],
 specs: { camera: [20, 24, 33, 45], sensor: ['APS-C', 'Бүтэн кадр|Full frame'], resolution: ['4K', '6K'], weight: [0.38, 0.45, 0.67] } },
} };
