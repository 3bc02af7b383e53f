import type mn from './mn';

export default {
  startDate: 'Received {{date}}',
  endDate: 'Warranty until {{date}}',
  serial: 'Serial number {{serial}}',
  none: 'No warranty',
  ended: 'Warranty ended',
  endsToday: 'Ends today',
  daysLeft_one: '{{count}} day left',
  daysLeft_other: '{{count}} days left',
  empty: {
    title: 'No warranties yet',
    message: 'A warranty starts on the day you receive the item.',
  },
} satisfies typeof mn;
