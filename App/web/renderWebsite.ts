import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';

import { i18n } from '@app/i18n';

export function renderWebsite(app: ReactNode): void {
  // Takes inactive tabs out of the layout and the keyboard's tab order.
  enableScreens();
  i18n.on('languageChanged', language => {
    document.documentElement.lang = language;
  });
  createRoot(document.getElementById('root')!).render(app);
}
