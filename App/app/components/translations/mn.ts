export default {
  appName: 'Авдар',
  actions: {
    add: 'Нэмэх', back: 'Буцах', cancel: 'Болих', change: 'Солих', clear: 'Цэвэрлэх', close: 'Хаах', continue: 'Үргэлжлүүлэх', delete: 'Устгах', done: 'Болсон', edit: 'Засах', remove: 'Хасах', retry: 'Дахин оролдох', save: 'Хадгалах', search: 'Хайх', seeAll: 'Бүгдийг үзэх', select: 'Сонгох', undo: 'Буцаах',
  },
  states: {
    loading: 'Ачаалж байна',
    errorTitle: 'Ачаалж чадсангүй',
    offlineBanner: 'Интернэтгүй байна. Хадгалсан мэдээллийг харуулж байна.',
    offlineTitle: 'Холболт алга',
    offlineMessage: 'Интернэтэд холбогдоод дахин оролдоно уу.',
    noOptions: 'Илэрц олдсонгүй',
  },
  quantity: { label: 'Тоо ширхэг', decrease: 'Тоог хасах', increase: 'Тоог нэмэх' },
  rating: { label: 'Үнэлгээ: 5-аас {{rating}}' },
  availability: { deliverable: 'Бэлэн байгаа', stores_only: 'Зөвхөн салбарт', sold_out: 'Дууссан' },
};
