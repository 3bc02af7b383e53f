import * as z from 'zod';

import { timestampSchema } from '../common';
import { postMediaSchema } from './media';

export const likeStateSchema = z.object({
  likeCount: z.int(),
  /** Whether the requesting user likes the post. */
  isLiked: z.boolean(),
});
export type LikeState = z.infer<typeof likeStateSchema>;

export const postSchema = z.object({
  id: z.string(),
  authorId: z.string(),
  /** Empty if the author has not entered a name. */
  authorName: z.string(),
  media: z.array(postMediaSchema),
  caption: z.string(),
  bgColor: z.string().nullable(),
  ...likeStateSchema.shape,
  /** Only the author receives a post that is not `ready`. */
  status: z.enum(['ready', 'processing', 'failed']),
  createdAt: timestampSchema,
});
export type Post = z.infer<typeof postSchema>;

export const REPORT_REASONS = [
  'spam',
  'offensive',
  'misleading',
  'other',
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const postReportSchema = z.object({ reason: z.enum(REPORT_REASONS) });

export function getPostLink(origin: string, postId: string): string {
  return `${origin}/posts/${postId}`;
}
