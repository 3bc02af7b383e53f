export default {
  title: 'Сэтгэгдэл',
  write: 'Сэтгэгдэл бичих',
  seeAll: 'Бүх сэтгэгдлийг харах',
  count_one: 'Худалдан авагчийн {{count}} сэтгэгдэл',
  count_other: 'Худалдан авагчдын {{count}} сэтгэгдэл',
  unnamedAuthor: 'Авдарын үйлчлүүлэгч',
  emptyTitle: 'Одоогоор сэтгэгдэл алга',
  emptyMessage: 'Бараагаа хүлээн авсан үйлчлүүлэгч үнэлгээ өгөх боломжтой.',
  form: {
    stars: 'Таны үнэлгээ',
    starCount_one: '{{count}} од',
    starCount_other: '{{count}} од',
    starsRequired: '1–5 одоор үнэлнэ үү.',
    text: 'Сэтгэгдэл (заавал биш)',
    textPlaceholder: 'Юу нь таалагдсан, юуг нь сайжруулмаар байна вэ?',
    textTooLong: 'Сэтгэгдлээ {{maxLength}} тэмдэгтэд багтаана уу.',
    authorNote: 'Бусдад «{{name}}» нэрээр харагдана.',
    publish: 'Сэтгэгдэл нийтлэх',
    published: 'Сэтгэгдэл үлдээсэнд баярлалаа',
  },
  errors: {
    REVIEW_NOT_ALLOWED:
      'Энэ барааг хүлээн авсны дараа сэтгэгдэл бичих боломжтой.',
    REVIEW_ALREADY_EXISTS: 'Та энэ бараанд сэтгэгдэл бичсэн байна.',
  },
};
