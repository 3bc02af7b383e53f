import type mn from './mn';

export default {
  appName: 'Avdar',
  actions: {
    back: 'Back',
    cancel: 'Cancel',
    clear: 'Clear',
    close: 'Close',
    delete: 'Delete',
    remove: 'Remove',
    retry: 'Try again',
    save: 'Save',
    search: 'Search',
    seeAll: 'See all',
    select: 'Select',
    undo: 'Undo',
  },
  states: {
    loading: 'Loading',
    errorTitle: 'This did not load',
    offlineBanner: 'You are offline. Showing saved information.',
    stale: 'Showing saved information',
    offlineTitle: 'No connection',
    offlineMessage: 'Connect to the internet and try again.',
    noOptions: 'Nothing found',
  },
  quantity: {
    label: 'Quantity',
    decrease: 'Decrease quantity',
    increase: 'Increase quantity',
  },
  rating: { label: 'Rated {{rating}} out of 5' },
  availability: {
    deliverable: 'In stock',
    stores_only: 'In stores only',
    sold_out: 'Sold out',
  },
} satisfies typeof mn;
