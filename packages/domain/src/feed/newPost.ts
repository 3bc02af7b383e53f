import * as z from 'zod';

import { hasVisibleText, textSchema, uuidSchema } from '../common';
import { countCharacters } from './characters';

export const MAX_POST_MEDIA_COUNT = 10;
export const MAX_CAPTION_LENGTH = 2200;
export const MAX_TEXT_POST_LENGTH = 500;
// One character can carry any number of combining marks; the longest emoji has 15 code units.
const MAX_CAPTION_CODE_UNITS = MAX_CAPTION_LENGTH * 15;
const MAX_MEDIA_URL_LENGTH = 300;

/** The backgrounds that the app offers for a text-only post. The API accepts any `#RRGGBB`. */
export const POST_BACKGROUND_COLORS = {
  orange: '#C2410C',
  red: '#BE123C',
  purple: '#6D28D9',
  blue: '#1D4ED8',
  teal: '#0F766E',
  green: '#3F6212',
  yellow: '#FACC15',
  charcoal: '#27272A',
} as const;

function getMaxCaptionLength(hasMedia: boolean): number {
  return hasMedia ? MAX_CAPTION_LENGTH : MAX_TEXT_POST_LENGTH;
}

const postTextSchema = z.object({
  caption: textSchema.trim().max(MAX_CAPTION_CODE_UNITS).default(''),
  bgColor: z
    .string()
    .regex(/^#[0-9A-Fa-f]{6}$/, 'must be a color in the form #RRGGBB')
    .nullable()
    .default(null),
});
export type PostText = z.output<typeof postTextSchema>;

function checkPostText(
  { caption, bgColor }: PostText,
  hasMedia: boolean,
  context: z.RefinementCtx,
): void {
  const addIssue = (field: keyof PostText, message: string): void =>
    context.addIssue({ code: 'custom', path: [field], message });
  const maxLength = getMaxCaptionLength(hasMedia);
  if (countCharacters(caption) > maxLength)
    addIssue('caption', `must have at most ${maxLength} characters`);
  if (hasMedia) return;
  if (!hasVisibleText(caption))
    addIssue('caption', 'is required in a post without media');
  if (!bgColor) addIssue('bgColor', 'is required in a post without media');
}

/** The rules of `newPostSchema` for the form, which holds no media URLs. */
export function createPostTextSchema(hasMedia: boolean): typeof postTextSchema {
  return postTextSchema.superRefine((text, context) =>
    checkPostText(text, hasMedia, context),
  );
}

export const newPostSchema = postTextSchema
  .extend({
    media: z
      .array(z.object({ url: textSchema.max(MAX_MEDIA_URL_LENGTH) }))
      .max(MAX_POST_MEDIA_COUNT)
      .refine(
        media => new Set(media.map(item => item.url)).size === media.length,
        'must not repeat a url',
      )
      .default([]),
    /** A repeated key returns the post that it first created. */
    idempotencyKey: uuidSchema.optional(),
  })
  .superRefine((post, context) =>
    checkPostText(post, post.media.length > 0, context),
  );
export type NewPost = z.output<typeof newPostSchema>;
