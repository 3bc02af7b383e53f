import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatInteger, formatPhone } from '@avdar/domain';

import Button from '@app/components/Button';
import Card from '@app/components/Card';
import Icon from '@app/components/Icon';
import ListSection from '@app/components/ListSection';
import Screen from '@app/components/Screen';
import { LanguageSection } from '@app/features/language';
import { useCurrentUser } from '@app/features/session';
import type { ScreenProps } from '@app/navigation';

import ScreenLinkRow from '../components/ScreenLinkRow';
import SignInHeading from '../components/SignInHeading';
import SignOutRow from '../components/SignOutRow';

export default function AccountScreen({
  navigation,
}: ScreenProps<'Account'>): ReactElement {
  const { t } = useTranslation('account');
  const user = useCurrentUser();

  return (
    <Screen>
      {user ? (
        <ListSection>
          <ScreenLinkRow
            screen="Profile"
            leading={<Icon name="account-circle" size={52} color="accent" />}
            title={user.displayName || t('profile.addName')}
            subtitle={formatPhone(user.phone)}
          />
          <ScreenLinkRow
            screen="Points"
            icon="star-circle-outline"
            value={formatInteger(user.pointsBalance)}
          />
        </ListSection>
      ) : (
        <Card>
          <SignInHeading
            title={t('welcome.title')}
            message={t('welcome.message')}
          />
          <Button
            label={t('signIn.action')}
            onPress={() => navigation.navigate('SignIn')}
          />
        </Card>
      )}
      <ListSection title={t('sections.purchases')}>
        <ScreenLinkRow screen="Orders" icon="package-variant-closed" />
        {user && (
          <ScreenLinkRow screen="Warranties" icon="shield-check-outline" />
        )}
        <ScreenLinkRow screen="OrderLookup" icon="text-box-search-outline" />
      </ListSection>
      {user && (
        <ListSection title={t('sections.saved')}>
          <ScreenLinkRow screen="Wishlist" icon="heart-outline" />
          <ScreenLinkRow screen="Addresses" icon="map-marker-outline" />
        </ListSection>
      )}
      <LanguageSection />
      {user && (
        <ListSection>
          <SignOutRow />
        </ListSection>
      )}
    </Screen>
  );
}
