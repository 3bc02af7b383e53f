import { type Department, NO_YES } from '../template';

export const COMPUTERS: Department = {
  name: 'Компьютер|Computers',
  categories: {
    laptops: {
      name: 'Зөөврийн компьютер|Laptops',
      title:
        '{screen_size} {processor} зөөврийн компьютер|{screen_size} {processor} Laptop',
      brands: {
        Lenovo: '(IdeaPad|ThinkBook|Yoga) 8#??',
        Dell: '(Inspiron|Latitude|XPS) ###0',
        HP: '(Pavilion|Envy|Spectre) ??####',
        ASUS: '(Vivobook X|Zenbook UX)###??',
        Acer: '(Aspire A|Swift SF)###-##',
      },
      priceRange: [1450, 7200],
      warrantyMonths: 12,
      colors: ['silver', 'grey', 'black', 'navy'],
      specs: {
        processor: [
          'Core i3',
          'Ryzen 5',
          'Core i5',
          'Ryzen 7',
          'Core i7',
          'Core i9',
        ],
        ram: [8, 16, 32],
        storage: [256, 512, 1024],
        screen_size: [13.3, 14, 15.6, 16],
        panel: ['IPS', 'OLED'],
        battery_life: [8, 12, 18],
        weight: [1.2, 1.4, 1.8],
      },
    },
    monitors: {
      name: 'Монитор|Monitors',
      title:
        '{screen_size} {resolution} монитор|{screen_size} {resolution} Monitor',
      brands: {
        Dell: '(S|P|U)*2#??',
        Samsung: 'LS*?##0',
        LG: '*??##0',
        ASUS: 'VG*#??',
        AOC: 'Q*?#?',
      },
      priceRange: [360, 2400],
      warrantyMonths: 24,
      colors: ['black', 'silver', 'white'],
      specs: {
        screen_size: [22, 24, 27, 32],
        resolution: ['Full HD', 'QHD', '4K'],
        refresh_rate: [75, 100, 144, 240],
        panel: ['VA', 'IPS', 'OLED'],
        ports: [2, 3, 4],
      },
    },
    printers: {
      name: 'Принтер|Printers',
      title: '{type} принтер|{type} Printer',
      brands: {
        Canon: '(Pixma G|LBP|MF)###0',
        Epson: '(L|AL-M|WF-C)###0',
        HP: '(DeskJet|LaserJet|OfficeJet) ###0',
        Brother: '(DCP-T|HL-L|MFC-L)###0',
      },
      priceRange: [380, 1900],
      warrantyMonths: 12,
      colors: ['white', 'black', 'grey'],
      specs: {
        print_speed: [10, 18, 28, 38],
        type: ['Бэхэн|Inkjet', 'Лазер|Laser', 'Олон үйлдэлт|Multifunction'],
        duplex: NO_YES,
        wifi: NO_YES,
      },
    },
    routers: {
      name: 'Рүүтэр|Routers',
      title: '{standard} рүүтэр|{standard} Router',
      brands: {
        'TP-Link': 'Archer AX##?',
        ASUS: 'RT-AX##?',
        Tenda: 'TX##?',
        'D-Link': 'DIR-X###0',
      },
      priceRange: [75, 780],
      warrantyMonths: 12,
      colors: ['black', 'white'],
      specs: {
        data_rate: [1200, 1800, 3000, 5400],
        standard: ['Wi-Fi 5', 'Wi-Fi 6', 'Wi-Fi 7'],
        coverage: [80, 120, 200],
        ports: [3, 4, 5],
      },
    },
    keyboards: {
      name: 'Компьютерын гар|Keyboards',
      title: 'механик гар|Mechanical Keyboard',
      brands: {
        Logitech: 'G##3?',
        Keychron: 'K#-?#',
        Razer: 'BlackWidow RZ03-0###',
        Redragon: 'K###',
      },
      priceRange: [95, 560],
      warrantyMonths: 12,
      colors: ['black', 'white', 'beige', 'pink'],
      specs: {
        connection: ['USB-C', 'Bluetooth 5.2'],
        backlight: NO_YES,
        material: ['Хуванцар|Plastic', 'Хөнгөн цагаан|Aluminium'],
        weight: [0.6, 0.8, 1.1],
      },
    },
  },
};
