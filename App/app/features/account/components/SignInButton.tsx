import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '@app/components/Button';
import { useCurrentUser, useRequireSignIn } from '@app/features/session';

/** An empty state's secondary action. Renders nothing for a customer. */
export default function SignInButton(): ReactElement | null {
  const { t } = useTranslation('account');
  const requireSignIn = useRequireSignIn();
  if (useCurrentUser()) return null;

  return (
    <Button
      variant="plain"
      size="small"
      label={t('signIn.action')}
      onPress={() => requireSignIn()}
    />
  );
}
