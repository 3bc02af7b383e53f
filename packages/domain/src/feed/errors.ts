export const FEED_ERROR_STATUSES = {} as const;
