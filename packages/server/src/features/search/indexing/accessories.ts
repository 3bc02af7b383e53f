import { type CategoryNode, getCategoryPath } from '../../catalog/categoryTree';
import { getEnglishSingulars } from '../analysis/stemming';
import { splitCategoryName } from './categoryNames';

const ACCESSORY_NOUNS = new Set([
  ...'accessory adapter bag cable cartridge case charger cover filter holder ink mount part protector stand strap'.split(
    ' ',
  ),
  ...'адаптер бүрээс бэхэлгээ гэр кабель кейс наалт оосор суурь сэлбэг тогтоогч уут хамгаалалт цэнэглэгч цүнх шүүлтүүр'.split(
    ' ',
  ),
]);

function isAccessoryType(productType: string): boolean {
  const words = productType.toLowerCase().split(' ');
  return (
    words.includes('дагалдах') ||
    getEnglishSingulars(words.at(-1)!).some(noun => ACCESSORY_NOUNS.has(noun))
  );
}

/** Whether the category, or one above it, lists nothing but accessories. */
export function isAccessoryCategory(category: CategoryNode): boolean {
  return getCategoryPath(category)
    .flatMap(({ name }) => [name.mn, name.en])
    .some(
      name => name !== '' && splitCategoryName(name).every(isAccessoryType),
    );
}
