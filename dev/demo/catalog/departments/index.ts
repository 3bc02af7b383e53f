import type { CategoryTemplate, Department } from '../template';
import { ACCESSORIES } from './accessories';
import { AUDIO_VIDEO } from './audioVideo';
import { BEDROOM_OFFICE } from './bedroomOffice';
import { COMPUTERS } from './computers';
import { HOME_CARE } from './homeCare';
import { KITCHEN } from './kitchen';
import { LIVING_ROOM } from './livingRoom';
import { MAJOR_APPLIANCES } from './majorAppliances';
import { MOBILE } from './mobile';

/** Parent categories by id. */
export const DEPARTMENTS: Record<string, Department> = {
  'audio-video': AUDIO_VIDEO,
  mobile: MOBILE,
  computers: COMPUTERS,
  'major-appliances': MAJOR_APPLIANCES,
  kitchen: KITCHEN,
  'home-care': HOME_CARE,
  'living-room': LIVING_ROOM,
  'bedroom-office': BEDROOM_OFFICE,
  accessories: ACCESSORIES,
};

/** Leaf categories by id. */
export const CATEGORY_TEMPLATES = new Map<string, CategoryTemplate>(
  Object.values(DEPARTMENTS).flatMap(({ categories }) =>
    Object.entries(categories),
  ),
);
