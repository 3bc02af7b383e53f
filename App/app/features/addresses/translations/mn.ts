export default {
  add: 'Хаяг нэмэх',
  default: 'Үндсэн',
  makeDefault: 'Үндсэн хаяг болгох',
  delete: 'Хаяг устгах',
  deleteQuestion: 'Энэ хаягийг устгах уу?',
  deleteMessage: 'Өмнө өгсөн захиалга энэ хаягаар хүргэгдэнэ.',
  emptyTitle: 'Хадгалсан хаяг алга',
  emptyMessage: 'Хаягаа нэг удаа хадгалаад захиалга өгөхдөө сонгоорой.',
  khorooName: '{{number}}-р хороо',
  detailHint: 'Гудамж эсвэл хотхон, байр, орц, тоот',
  labelPlaceholder: 'Гэр, ажил',
  fields: {
    province: 'Хот / Аймаг',
    district: 'Дүүрэг',
    sum: 'Сум',
    khoroo: 'Хороо',
    bag: 'Баг (заавал биш)',
    detail: 'Дэлгэрэнгүй хаяг',
    phone: 'Хүлээн авагчийн утас',
    label: 'Хаягийн нэр (заавал биш)',
  },
  invalid: {
    province: 'Хот эсвэл аймгаа сонгоно уу.',
    district: 'Дүүрэг эсвэл сумаа сонгоно уу.',
    khoroo: 'Хороогоо сонгоно уу.',
    bag: 'Нэр хэт урт байна.',
    detail: 'Байр, тоотоо {{maxLength}} хүртэл тэмдэгтэд багтаан бичнэ үү.',
  },
  errors: {
    ADDRESS_LIMIT_REACHED:
      '{{maxCount}} хүртэл хаяг хадгалах боломжтой. Эхлээд нэгийг нь устгана уу.',
  },
};
