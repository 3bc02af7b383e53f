export default {
  startDate: 'Авсан: {{date}}',
  endDate: 'Баталгаа: {{date}} хүртэл',
  serial: 'Серийн дугаар: {{serial}}',
  none: 'Баталгаагүй',
  ended: 'Баталгаа дууссан',
  endsToday: 'Өнөөдөр дуусна',
  daysLeft_one: '{{count}} хоног үлдсэн',
  daysLeft_other: '{{count}} хоног үлдсэн',
  empty: {
    title: 'Баталгаат бараа алга',
    message: 'Баталгаат хугацаа бараагаа хүлээн авсан өдрөөс эхэлнэ.',
  },
};
