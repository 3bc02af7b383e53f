import { isCyrillic } from '../analysis/letters';
import type { Clause } from './clauses';
import { MATCH_QUALITY } from './wordMatching';

/**
 * A product type, and the narrower or neighbouring words that it stands in for. Unlike a synonym,
 * it applies in one direction, and only to a word that matches no product.
 */
const RELATED_TYPES: [en: string, mn: string, words: string][] = [
  ['smartphone', 'гар утас', 'iphone, galaxy, redmi, landline phone'],
  ['tablet', 'таблет', 'ipad'],
  ['laptop', 'зөөврийн компьютер', 'macbook, chromebook, ultrabook'],
  ['computer', 'компьютер', 'imac, all in one computer, desktop computer'],
  ['monitor', 'дэлгэц', 'display, screen'],
  ['printer', 'хэвлэгч', 'scanner, copier'],
  ['router', 'рутер', 'wifi'],
  ['charger', 'цэнэглэгч', 'adapter'],
  ['headphones', 'чихэвч', 'airpods'],
  ['speaker', 'чанга яригч', 'soundbar, subwoofer, stereo system'],
  ['game console', 'тоглоомын консол', 'playstation, xbox, nintendo'],
  ['camera', 'камер', 'gopro, camcorder, dslr'],
  ['smartwatch', 'ухаалаг цаг', 'watch'],
  ['stove', 'плитк', 'cooker, cooktop, range, oven'],
  ['heater', 'халаагуур', 'radiator'],
  ['hair dryer', 'үсний сэнс', 'fan'],
  ['vacuum cleaner', 'тоос сорогч', 'roomba'],
  ['coffee maker', 'кофе чанагч', 'espresso'],
  ['kettle', 'данх', 'teapot, thermos'],
  ['blender', 'блендер', 'mixer, food processor'],
  ['shaver', 'сахлын машин', 'hair clipper'],
  ['sofa', 'буйдан', 'loveseat, sectional'],
  ['chair', 'сандал', 'armchair, recliner, stool'],
  ['table', 'ширээ', 'desk'],
  ['cabinet', 'шүүгээ', 'dresser, nightstand, sideboard'],
  ['bed', 'ор', 'crib, cot'],
  ['pillow', 'дэр', 'cushion'],
  ['lamp', 'гэрэл', 'chandelier, floor lamp, wall light, night light'],
  ['curtain', 'хөшиг', 'blinds'],
  ['bag', 'цүнх', 'backpack'],
];

const RELATED_TYPES_BY_WORD = new Map(
  RELATED_TYPES.flatMap(([en, mn, words]) =>
    words.split(', ').map(word => [word, { en, mn }] as const),
  ),
);

/** Finds the type related to the clause's word or to its synonym group's term, in the script that was typed. */
export function findRelatedType({
  token,
  expansion,
}: Clause): string | undefined {
  for (const { type, target, quality } of expansion.alternatives) {
    if (type === 'phrase') continue;
    const relatedType = RELATED_TYPES_BY_WORD.get(
      type === 'term' ? target.text : target.name,
    );
    const minQuality =
      MATCH_QUALITY.inflected * (type === 'term' ? 1 : MATCH_QUALITY.synonym);
    if (relatedType && quality >= minQuality)
      return relatedType[isCyrillic(token.text) ? 'mn' : 'en'];
  }
}
