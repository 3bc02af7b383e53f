import type { Language } from '@avdar/domain';

/** Not translated, so that a reader of either language finds their own. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  mn: 'Монгол',
  en: 'English',
};
