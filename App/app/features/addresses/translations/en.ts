import type mn from './mn';

export default {
  add: 'Add an address',
  default: 'Default',
  makeDefault: 'Use as my default address',
  delete: 'Delete address',
  deleteQuestion: 'Delete this address?',
  deleteMessage: 'Orders that you have already placed still go to it.',
  emptyTitle: 'No saved addresses',
  emptyMessage: 'Save an address once, then pick it at checkout.',
  capitalLocality: '{{province}}, {{district}}',
  ruralLocality: '{{province}}, {{district}}',
  khorooName: 'Khoroo {{number}}',
  detailHint: 'Street or complex, building, entrance, door number',
  labelPlaceholder: 'Home, work',
  fields: {
    province: 'City or province',
    district: 'District',
    sum: 'District (sum)',
    khoroo: 'Khoroo',
    bag: 'Bagh (optional)',
    detail: 'Address details',
    phone: "Recipient's phone",
    label: 'Label (optional)',
  },
  invalid: {
    province: 'Choose a city or province.',
    district: 'Choose a district.',
    khoroo: 'Choose a khoroo.',
    bag: 'This name is too long.',
    detail: 'Enter the building and door, in up to {{maxLength}} characters.',
  },
  errors: {
    ADDRESS_LIMIT_REACHED:
      'You can save up to {{maxCount}} addresses. Delete one first.',
  },
} satisfies typeof mn;
