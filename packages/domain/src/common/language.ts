import * as z from 'zod';

export const languageSchema = z.enum(['mn', 'en']);
export type Language = z.infer<typeof languageSchema>;

/** `en` is empty when staff have not translated the text. */
export const localizedTextSchema = z.object({ mn: z.string(), en: z.string() });
export type LocalizedText = z.infer<typeof localizedTextSchema>;

export function localizeText(text: LocalizedText, language: Language): string {
  return text[language] || text.mn;
}
