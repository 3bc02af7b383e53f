import type { POST_BACKGROUND_COLORS } from '@avdar/domain';

interface DemoPost {
  caption: string;
  /** Names in the media manifest. */
  media?: string[];
  background?: keyof typeof POST_BACKGROUND_COLORS;
  isByShop?: boolean;
}

const MOVING_STORY = `Шинэ байрандаа орсноос хойш яг нэг сар боллоо 🏡

Эхлээд зочны өрөөгөө тохижуулсан. Буйдангаа сонгох гэж гурван салбараар орж, бүгдэд нь сууж үзээд эцэст нь ногооныг нь авлаа. Дараа нь унтлагын өрөө, хамгийн сүүлд хоолны ширээгээ авсан.

Нүүх гэж байгаа хүмүүст хэдэн зөвлөгөө:
1. Хаалга, цахилгаан шатныхаа өргөнийг заавал хэмжээрэй.
2. Том тавилгаа эхэлж аваад, жижгийг нь дараа нь тааруулаарай.
3. Хүргэлтээ нэг өдөрт багтаавал цаг их хэмнэнэ.

Цуглуулсан оноогоороо гэрлээ авчихлаа 😄`;

/** Newest first. */
export const POSTS: DemoPost[] = [
  {
    media: ['chest-clip'],
    isByShop: true,
    caption:
      'Өлзий хээтэй, гараар будсан авдар дөрвөн өнгөөр ирлээ. Та алийг нь сонгох вэ? 🧡',
  },
  {
    media: ['headphones-clip'],
    caption: 'Түгжрэлд ч нам гүм. Энэ чихэвчийг эртхэн авдаг байж 🎧',
  },
  {
    media: ['reading-corner', 'library', 'workspace'],
    caption: 'Амралтын өдрөөрөө ном унших булангаа тохижууллаа 📚',
  },
  {
    background: 'orange',
    caption:
      'Дөрвөн ам бүлд хэдэн литрийн хөргөгч тохирох вэ? Зөвлөгөө өгөөч 🙏',
  },
  {
    media: ['living-room-clip'],
    isByShop: true,
    caption: 'Зайсан салбарын шинэ загвар өрөөгөөр зочлоорой.',
  },
  {
    media: ['home-cinema'],
    caption: 'Шинэ зурагтаа тавьчихлаа. Өнөө орой гэрээрээ кино үзнэ 🍿',
  },
  {
    media: ['kitchen', 'coffee-clip', 'breakfast'],
    caption: 'Гал тогооны засвар дууслаа! Хамгийн дуртай нь кофе чанагч ☕',
  },
  {
    media: ['phone-clip'],
    caption: 'Orange, purple or black? I have been deciding for a week.',
  },
  { media: ['living-room', 'bedroom', 'dining'], caption: MOVING_STORY },
  {
    background: 'teal',
    caption:
      'Өглөө захиалсан угаалгын машин маргааш нь ирчихлээ. Хүргэлтийн залууст баярлалаа!',
  },
  {
    media: ['coffee-clip'],
    isByShop: true,
    caption: 'Өглөө бүрийг шинэхэн эспрессогоор эхлүүлээрэй.',
  },
  {
    media: ['air-fryer'],
    caption: 'Тосгүй шарагчид хуушуур хийж үзлээ. Болдог л юм байна 😋',
  },
  {
    media: ['red-chest', 'blue-chest'],
    caption: 'Ээждээ нэгийг, өөртөө нэгийг. Эмээгийн минь авдрыг санагдуулдаг.',
  },
  {
    background: 'yellow',
    isByShop: true,
    caption: 'Улаанбаатар хотод 500,000₮-өөс дээш захиалгын хүргэлт үнэгүй 🚚',
  },
  {
    media: ['clean-air'],
    caption: 'Утааны улиралд хүүхдийн өрөөнд заавал байх ёстой зүйл.',
  },
  {
    media: ['headphones-clip', 'phone-clip'],
    isByShop: true,
    caption: 'Оюутнуудын хамгийн их сонгодог хоёр бараа 🎓',
  },
  { media: ['bedroom'], caption: 'Өглөө босоход улам хэцүү болчихлоо 😴' },
  {
    background: 'blue',
    caption:
      'Just moved to Ulaanbaatar. Which heater gets you through January?',
  },
  { media: ['camera'], caption: 'Хөвсгөл явахад бэлэн боллоо 📷' },
  {
    media: ['living-room-clip', 'reading-corner'],
    caption: 'Ногоон буйдан, шар сандал хоёр зохих болов уу?',
  },
  {
    media: ['laundry'],
    caption: 'Чимээ багатай болохоор шөнө ч угаалгаа хийчихдэг.',
  },
  {
    background: 'purple',
    caption:
      'Дэлгүүрт сагсалсан бараагаа гэртээ ирээд утаснаасаа төлчихлөө. Амар юм аа ✨',
  },
  {
    media: ['smoothie'],
    caption:
      'Чацарганы смүүти: нэг аяга чацаргана, нэг гадил, жаахан зөгийн бал.',
  },
  {
    media: ['chest-clip', 'red-chest'],
    caption: 'Дүүгийнхээ шинэ гэрийн найранд барих бэлгээ оллоо.',
  },
  {
    media: ['workspace'],
    caption:
      'My home office is finally done. No more working at the kitchen table.',
  },
  {
    background: 'charcoal',
    caption:
      'Робот тоос сорогчоо «Банхар» гэж нэрлэлээ. Муур маань одоо болтол дургүй л байна 🐈',
  },
  { media: ['dining'], caption: '' },
  {
    media: ['breakfast', 'smoothie', 'air-fryer', 'kitchen'],
    isByShop: true,
    caption: 'Гал тогоогоо өнгө оруулах дөрвөн санаа.',
  },
  {
    background: 'red',
    isByShop: true,
    caption: 'Ховд салбар нээгдлээ! Өдөр бүр 10:00–19:00 цагт ажиллана 🎉',
  },
  {
    media: ['library'],
    caption: 'Бүх номоо нэг дор багтаалаа. Ганцаараа цаг хүрэхгүй угсарсан.',
  },
];
