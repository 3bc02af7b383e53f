import { COLORS } from '../../catalog/colors';
import type { Appearance } from '../pictureName';
import { PALETTES, type Shape } from '../primitives';
import {
  drawEarbuds,
  drawHeadphones,
  drawSoundbar,
  drawSpeaker,
} from './audio';
import { drawBed, drawMattress } from './beds';
import { drawChest } from './chest';
import {
  drawAirFryer,
  drawMicrowave,
  drawRiceCooker,
  drawToaster,
} from './cooking';
import type { Drawing } from './drawing';
import { drawBlender, drawCoffeeMachine, drawKettle } from './drinks';
import {
  drawCamera,
  drawPhoneCase,
  drawSmartphone,
  drawSmartwatch,
  drawTablet,
} from './gadgets';
import {
  drawAirConditioner,
  drawAirPurifier,
  drawHeater,
  drawIron,
  drawRobotVacuum,
  drawVacuumCleaner,
} from './homeCare';
import {
  drawCooker,
  drawDishwasher,
  drawWashingMachine,
} from './majorAppliances';
import {
  drawCharger,
  drawHdmiCable,
  drawKeyboard,
  drawPowerBank,
  drawPrinter,
  drawRouter,
} from './peripherals';
import { drawFreezer, drawRefrigerator } from './refrigeration';
import {
  drawLaptop,
  drawMonitor,
  drawProjector,
  drawTelevision,
} from './screens';
import {
  drawArmchair,
  drawDiningChair,
  drawOfficeChair,
  drawSofa,
} from './seating';
import {
  drawBookcase,
  drawDresser,
  drawTvStand,
  drawWardrobe,
} from './storage';
import { drawCoffeeTable, drawDesk, drawDiningTable, drawLamp } from './tables';

const FLOOR_DRAWINGS: Record<string, Drawing> = {
  refrigerators: drawRefrigerator,
  freezers: drawFreezer,
  'washing-machines': drawWashingMachine,
  dishwashers: drawDishwasher,
  cookers: drawCooker,
  'vacuum-cleaners': drawVacuumCleaner,
  'robot-vacuums': drawRobotVacuum,
  'air-purifiers': drawAirPurifier,
  heaters: drawHeater,
  'air-conditioners': drawAirConditioner,
  sofas: drawSofa,
  armchairs: drawArmchair,
  'coffee-tables': drawCoffeeTable,
  'tv-stands': drawTvStand,
  bookcases: drawBookcase,
  'dining-tables': drawDiningTable,
  'dining-chairs': drawDiningChair,
  chests: drawChest,
  beds: drawBed,
  mattresses: drawMattress,
  wardrobes: drawWardrobe,
  dressers: drawDresser,
  desks: drawDesk,
  'office-chairs': drawOfficeChair,
};

const COUNTER_DRAWINGS: Record<string, Drawing> = {
  televisions: drawTelevision,
  soundbars: drawSoundbar,
  speakers: drawSpeaker,
  headphones: drawHeadphones,
  projectors: drawProjector,
  smartphones: drawSmartphone,
  tablets: drawTablet,
  smartwatches: drawSmartwatch,
  earbuds: drawEarbuds,
  cameras: drawCamera,
  laptops: drawLaptop,
  monitors: drawMonitor,
  printers: drawPrinter,
  routers: drawRouter,
  keyboards: drawKeyboard,
  microwaves: drawMicrowave,
  kettles: drawKettle,
  'rice-cookers': drawRiceCooker,
  blenders: drawBlender,
  'air-fryers': drawAirFryer,
  'coffee-machines': drawCoffeeMachine,
  toasters: drawToaster,
  irons: drawIron,
  lamps: drawLamp,
  'phone-cases': drawPhoneCase,
  'hdmi-cables': drawHdmiCable,
  'power-banks': drawPowerBank,
  chargers: drawCharger,
};

export function isFloorStanding(categoryId: string): boolean {
  return categoryId in FLOOR_DRAWINGS;
}

export function getDrawing(categoryId: string): Drawing {
  const drawing = FLOOR_DRAWINGS[categoryId] ?? COUNTER_DRAWINGS[categoryId];
  if (!drawing) throw new Error(`No drawing for categoryId "${categoryId}".`);
  return drawing;
}

export function drawProduct({
  categoryId,
  colorId,
  design,
  paletteIndex,
}: Appearance): Shape[] {
  return getDrawing(categoryId)({
    color: COLORS[colorId].hex,
    design,
    palette: PALETTES[paletteIndex]!,
  });
}
