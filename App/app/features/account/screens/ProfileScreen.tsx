import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatPhone } from '@avdar/domain';

import ListRow from '@app/components/ListRow';
import ListSection from '@app/components/ListSection';
import Screen from '@app/components/Screen';

import DeleteAccountSection from '../components/DeleteAccountSection';
import ProfileForm from '../components/ProfileForm';
import SignInGate from '../components/SignInGate';

export default function ProfileScreen(): ReactElement {
  const { t } = useTranslation('account');
  return (
    <SignInGate icon="account-outline">
      {user => (
        <Screen>
          <ListSection>
            <ListRow title={t('phone')} value={formatPhone(user.phone)} />
          </ListSection>
          <ProfileForm user={user} />
          <DeleteAccountSection />
        </Screen>
      )}
    </SignInGate>
  );
}
