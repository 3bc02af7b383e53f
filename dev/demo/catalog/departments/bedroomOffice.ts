import { type Department, NO_YES } from '../template';
import {
  FABRICS,
  UPHOLSTERED_FURNITURE,
  WOODEN_FURNITURE,
  WOODS,
} from './furnitureOptions';

export const BEDROOM_OFFICE: Department = {
  name: 'Унтлагын, ажлын тавилга|Bedroom & Office Furniture',
  categories: {
    beds: {
      ...UPHOLSTERED_FURNITURE,
      name: 'Ор|Beds',
      title: 'зөөлөн толгойтой ор, {width}|Upholstered Bed, {width}',
      priceRange: [690, 3900],
      specs: {
        width: [120, 150, 160, 180],
        material: FABRICS,
        length: [200, 210],
        max_load: [200, 250, 320],
        assembled: NO_YES,
      },
    },
    mattresses: {
      name: 'Матрас|Mattresses',
      title: '{type} матрас, {width}|{type} Mattress, {width}',
      brands: {
        Askona: '(Balance|Ortho) ?##',
        Sealy: 'Posturepedic ?###',
        JYSK: '(Basic|Plus|Gold) ?##',
        Hanssem: 'Four Season ##0?',
      },
      priceRange: [320, 2700],
      warrantyMonths: 60,
      colors: ['grey', 'navy', 'beige', 'white'],
      specs: {
        width: [90, 120, 150, 160, 180],
        type: ['Хөөсөн|Foam', 'Пүрштэй|Sprung', 'Хосолсон|Hybrid'],
        firmness: ['Зөөлөн|Soft', 'Дунд|Medium', 'Хатуу|Firm'],
        height: [16, 22, 30],
        length: [190, 200],
      },
    },
    wardrobes: {
      ...WOODEN_FURNITURE,
      name: 'Хувцасны шүүгээ|Wardrobes',
      title: '{type} хувцасны шүүгээ|{type} Wardrobe',
      priceRange: [520, 3200],
      specs: {
        type: [
          'Хоёр хаалгатай|Two-door',
          'Гурван хаалгатай|Three-door',
          'Гүйдэг хаалгатай|Sliding-door',
        ],
        width: [90, 135, 180],
        material: WOODS,
        height: [190, 210],
        depth: [52, 60],
      },
    },
    dressers: {
      ...WOODEN_FURNITURE,
      name: 'Комод|Dressers',
      title: '{type} комод|{type} Dresser',
      priceRange: [260, 1450],
      specs: {
        type: ['Намхан|Low', 'Өндөр|Tall', 'Өргөн|Wide'],
        material: WOODS,
        depth: [40, 48],
        max_load: [30, 50],
        assembled: NO_YES,
      },
    },
    desks: {
      ...WOODEN_FURNITURE,
      name: 'Ажлын ширээ|Desks',
      title: '{type} ажлын ширээ, {width}|{type} Desk, {width}',
      priceRange: [220, 1600],
      specs: {
        type: [
          'Энгийн|Writing',
          'Шургуулгатай|Pedestal',
          'Өндөр тохируулдаг|Standing',
        ],
        width: [100, 120, 140, 160],
        material: WOODS,
        depth: [60, 70],
        max_load: [50, 70, 110],
      },
    },
    'office-chairs': {
      ...UPHOLSTERED_FURNITURE,
      name: 'Оффисын сандал|Office Chairs',
      title: '{type} оффисын сандал|{type} Office Chair',
      priceRange: [190, 1350],
      colors: ['black', 'grey', 'navy', 'brown', 'red'],
      specs: {
        type: [
          'Намхан түшлэгтэй|Low-back',
          'Эргономик|Ergonomic',
          'Удирдлагын|Executive',
        ],
        material: FABRICS,
        max_load: [110, 130, 150],
        width: [58, 64, 70],
      },
    },
  },
};
