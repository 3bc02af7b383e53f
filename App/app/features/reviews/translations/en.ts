import type mn from './mn';

export default {
  title: 'Reviews',
  write: 'Write a review',
  seeAll: 'See all reviews',
  count_one: '{{count}} review from a buyer',
  count_other: '{{count}} reviews from buyers',
  unnamedAuthor: 'Avdar customer',
  emptyTitle: 'No reviews yet',
  emptyMessage: 'Customers can rate this item once they have received it.',
  form: {
    stars: 'Your rating',
    starCount_one: '{{count}} star',
    starCount_other: '{{count}} stars',
    starsRequired: 'Choose from 1 to 5 stars.',
    text: 'Comment (optional)',
    textPlaceholder: 'What did you like, and what could be better?',
    textTooLong: 'Shorten the comment to {{maxLength}} characters.',
    authorNote: 'Other shoppers will see it under the name “{{name}}”.',
    publish: 'Publish review',
    published: 'Thank you for your review',
  },
  errors: {
    REVIEW_NOT_ALLOWED: 'You can review this item after you have received it.',
    REVIEW_ALREADY_EXISTS: 'You have already reviewed this item.',
  },
} satisfies typeof mn;
