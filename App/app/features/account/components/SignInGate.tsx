import { Fragment, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { User } from '@avdar/domain';

import EmptyState from '@app/components/EmptyState';
import type { IconName } from '@app/components/Icon';
import Screen from '@app/components/Screen';
import { useCurrentUser, useRequireSignIn } from '@app/features/session';

interface SignInGateProps {
  icon: IconName;
  children: (user: User) => ReactNode;
}

/** Wraps a customer's screen. A guest sees a sign-in prompt instead, and returns here afterwards. */
export default function SignInGate({
  icon,
  children,
}: SignInGateProps): ReactElement {
  const { t } = useTranslation('account');
  const user = useCurrentUser();
  const requireSignIn = useRequireSignIn();

  // The key discards one user's form state when another signs in.
  if (user) return <Fragment key={user.id}>{children(user)}</Fragment>;
  return (
    <Screen>
      <EmptyState
        icon={icon}
        title={t('gate.title')}
        message={t('gate.message')}
        action={{ label: t('signIn.action'), onPress: () => requireSignIn() }}
      />
    </Screen>
  );
}
