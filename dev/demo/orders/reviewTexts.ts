import { CATEGORIES } from '../catalog/definitions';

const FURNITURE_POSITIVE_TEXTS = [
  'Угсрахад амархан, заавар нь ойлгомжтой байсан.',
  'Өнгө нь зураг дээрхтэйгээ яг адилхан. Өрөөндөө сайхан зохилоо.',
  'Материал нь бат бөх, эвгүй үнэргүй юм байна.',
  'Ирсэн зочид бүгд хаанаас авсныг асууж байна.',
  'Solid and well finished. It looks even better in the room.',
];
const APPLIANCE_POSITIVE_TEXTS = [
  'Чимээ багатай, тог бага зарцуулдаг.',
  'Цэвэрлэхэд амархан, зай бага эзэлдэг.',
  'Ээждээ авч өгсөн, их баяртай байгаа. Удирдлага нь ойлгомжтой.',
  'Гэрийн ажил мэдэгдэхүйц хөнгөрлөө.',
  'Quiet, simple to use and easy to clean.',
];
const ELECTRONICS_POSITIVE_TEXTS = [
  'Тохируулахад таван минут л болсон. Гацахгүй сайн ажиллаж байна.',
  'Албан ёсны баталгаатай, лацтай хайрцагтайгаа ирсэн.',
  'Хуучнаасаа хамаагүй дээр юм. Загвар нь ч гоё.',
  'Хүүдээ төрсөн өдрөөр нь авч өгсөн, маш их таалагдсан.',
  'Worked straight out of the box and feels well made.',
];
const POSITIVE_TEXTS_BY_DEPARTMENT: Record<string, string[]> = {
  'living-room': FURNITURE_POSITIVE_TEXTS,
  'bedroom-office': FURNITURE_POSITIVE_TEXTS,
  'major-appliances': APPLIANCE_POSITIVE_TEXTS,
  kitchen: APPLIANCE_POSITIVE_TEXTS,
  'home-care': APPLIANCE_POSITIVE_TEXTS,
  'audio-video': ELECTRONICS_POSITIVE_TEXTS,
  mobile: ELECTRONICS_POSITIVE_TEXTS,
  computers: ELECTRONICS_POSITIVE_TEXTS,
};

/** From one star to five. An empty text is a rating alone. */
function listTextsByStars(positiveTexts: string[] = []): string[][] {
  return [
    [
      'Сэвтэй ирсэн. Солиулах гэж долоо хоног хүлээлээ.',
      'Сар ч болоогүй байхад баталгаат засварт өгсөн.',
    ],
    [
      'Чанар нь үнэдээ хүрэхгүй юм байна.',
      'Хүргэлт хоёр өдөр хоцорсон, хайрцаг нь урагдсан байсан.',
      'Not as good as I expected for the price.',
    ],
    [
      'Дажгүй. Үнэндээ таарсан л бараа.',
      'Бодож байснаас арай жижиг юм. Хэмжээг нь сайн хараарай.',
      '',
      'Өнгө нь зурагнаасаа бага зэрэг өөр байна.',
      'It does the job, nothing more.',
    ],
    [
      'Бараа нь сайн, хүргэлт жаахан удсан.',
      'Ерөнхийдөө сэтгэл хангалуун байна.',
      '',
      'Үнэ нь арай өндөр ч чанартай эд.',
      'Хоёр сар хэрэглэлээ, одоогоор асуудалгүй.',
      'Good value. The manual could be clearer.',
      'Монгол заавартай бол бүр сайн байх байлаа.',
      'Таалагдсан. Өнгөний сонголт нь арай цөөн юм.',
    ],
    [
      'Маш сайн бараа, санал болгож байна!',
      ...positiveTexts,
      'Захиалснаас хойш маргааш нь хүргээд өгсөн. Баярлалаа.',
      '',
      'Өдөр бүр хэрэглэж байна, авсандаа огт харамсахгүй.',
      'Чанар, үнэ хоёр нь таарсан 👍',
      'Сав баглаа нь цэвэрхэн, хүргэлтийн залуу их эелдэг байсан.',
      'Exactly as described, and delivered the next day.',
      'Хайж байсан зүйлээ яг оллоо.',
    ],
  ];
}

/** By category id, then by stars less one. */
export const REVIEW_TEXTS = Object.fromEntries(
  CATEGORIES.map(({ id, parentId }) => [
    id,
    listTextsByStars(POSITIVE_TEXTS_BY_DEPARTMENT[parentId ?? id]),
  ]),
);
