import * as z from 'zod';

import { createPageSchema, textSchema, timestampSchema } from '../common';

export const MAX_REVIEW_STARS = 5;
export const MAX_REVIEW_LENGTH = 2000;

export const reviewInputSchema = z.object({
  stars: z.int().min(1).max(MAX_REVIEW_STARS),
  text: textSchema.trim().max(MAX_REVIEW_LENGTH).default(''),
});
export type ReviewInput = z.infer<typeof reviewInputSchema>;

export const reviewSchema = z.object({
  id: z.string(),
  productId: z.string(),
  /** Empty when the author has no display name. */
  authorName: z.string(),
  stars: z.int(),
  text: z.string(),
  createdAt: timestampSchema,
});
export type Review = z.infer<typeof reviewSchema>;

export const reviewPageSchema = createPageSchema(reviewSchema).extend({
  ratingAvg: z.number(),
  ratingCount: z.int(),
});
export type ReviewPage = z.infer<typeof reviewPageSchema>;

export const reviewEligibilitySchema = z.object({
  status: z.enum(['eligible', 'not_purchased', 'already_reviewed']),
});
export type ReviewEligibility = z.infer<typeof reviewEligibilitySchema>;
