import { type Department, NO_YES } from '../template';
import {
  FABRICS,
  UPHOLSTERED_FURNITURE,
  WOODEN_FURNITURE,
  WOODS,
} from './furnitureOptions';

export const LIVING_ROOM: Department = {
  name: 'Зочны өрөөний тавилга|Living Room Furniture',
  categories: {
    sofas: {
      ...UPHOLSTERED_FURNITURE,
      name: 'Буйдан|Sofas',
      title: '{type} буйдан, {width}|{type} Sofa, {width}',
      priceRange: [980, 6200],
      specs: {
        type: [
          'Хоёр хүний|Two-seat',
          'Гурван хүний|Three-seat',
          'Булан|Corner',
        ],
        width: [160, 185, 210, 240, 280],
        material: FABRICS,
        height: [80, 85, 90],
        assembled: NO_YES,
      },
    },
    armchairs: {
      ...UPHOLSTERED_FURNITURE,
      name: 'Зөөлөн сандал|Armchairs',
      title: 'зөөлөн сандал|{material} Armchair',
      priceRange: [420, 1900],
      specs: {
        material: FABRICS,
        width: [72, 80, 92],
        depth: [75, 85],
        max_load: [110, 130, 150],
      },
    },
    'coffee-tables': {
      ...WOODEN_FURNITURE,
      name: 'Кофены ширээ|Coffee Tables',
      title: '{type} кофены ширээ|{type} Coffee Table',
      priceRange: [160, 980],
      specs: {
        material: WOODS,
        type: ['Дугуй|Round', 'Тэгш өнцөгт|Rectangular', 'Хос|Nesting'],
        width: [70, 90, 110, 120],
        height: [40, 45],
        max_load: [20, 30, 50],
      },
    },
    'tv-stands': {
      ...WOODEN_FURNITURE,
      name: 'Телевизорын тавиур|TV Stands',
      title: 'телевизорын тавиур, {width}|TV Stand, {width}',
      priceRange: [240, 1400],
      specs: {
        width: [120, 140, 160, 180, 200],
        material: WOODS,
        height: [45, 50, 55],
        max_load: [30, 50, 70],
        assembled: NO_YES,
      },
    },
    bookcases: {
      ...WOODEN_FURNITURE,
      name: 'Номын тавиур|Bookcases',
      title: 'номын тавиур|Bookcase',
      priceRange: [190, 1150],
      specs: {
        width: [60, 80, 120],
        material: WOODS,
        height: [150, 180, 200],
        depth: [28, 35],
        assembled: NO_YES,
      },
    },
    'dining-tables': {
      ...WOODEN_FURNITURE,
      name: 'Хоолны ширээ|Dining Tables',
      title: '{seats} хүний хоолны ширээ|Dining Table for {seats}',
      priceRange: [390, 2900],
      specs: {
        seats: [4, 6, 8],
        type: ['Дугуй|Round', 'Тэгш өнцөгт|Rectangular', 'Зууван|Oval'],
        material: WOODS,
        length: [110, 140, 180, 220],
        height: [74, 76],
      },
    },
    'dining-chairs': {
      ...UPHOLSTERED_FURNITURE,
      name: 'Хоолны сандал|Dining Chairs',
      title: 'хоолны сандал|Dining Chair',
      priceRange: [95, 460],
      specs: {
        material: FABRICS,
        width: [44, 48, 52],
        height: [80, 86, 92],
        max_load: [110, 130],
        assembled: NO_YES,
      },
    },
    lamps: {
      ...WOODEN_FURNITURE,
      name: 'Гэрэлтүүлэг|Lamps',
      title: '{type} гэрэл|{type} Lamp',
      priceRange: [65, 480],
      colors: ['beige', 'green', 'orange', 'navy', 'white'],
      specs: {
        type: ['Ажлын|Task', 'Ширээний|Tabletop', 'Шалны|Floor'],
        power: [7, 12, 20],
        brightness: [470, 800, 1500],
        cable_length: [1.5, 2],
      },
    },
    chests: {
      name: 'Авдар|Painted Chests',
      title: 'монгол хээтэй авдар, {width}|Painted Chest, {width}',
      brands: { 'Avdar Home': '(Ulzii|Alkhan|Khas|Tumen) ?###' },
      priceRange: [480, 2200],
      warrantyMonths: 60,
      colors: ['orange', 'red', 'navy', 'green'],
      specs: {
        width: [70, 85, 100, 120],
        material: ['Нарс|Pine', 'Хуш|Cedar'],
        height: [60, 70, 80],
        depth: [40, 45, 50],
      },
    },
  },
};
