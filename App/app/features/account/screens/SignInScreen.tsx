import { type ReactElement, useEffect, useState } from 'react';

import Screen from '@app/components/Screen';
import { useCurrentUser } from '@app/features/session';
import type { ScreenProps } from '@app/navigation';

import CodeForm from '../components/CodeForm';
import PhoneForm from '../components/PhoneForm';

export default function SignInScreen({
  navigation,
}: ScreenProps<'SignIn'>): ReactElement {
  const isSignedIn = useCurrentUser() !== null;
  const [{ phone, isCodeSent }, setProgress] = useState({
    phone: '',
    isCodeSent: false,
  });

  useEffect(() => {
    if (isSignedIn) navigation.goBack();
  }, [isSignedIn, navigation]);

  return (
    <Screen>
      {isCodeSent ? (
        <CodeForm
          phone={phone}
          onChangePhone={() => setProgress({ phone, isCodeSent: false })}
        />
      ) : (
        <PhoneForm
          initialPhone={phone}
          onCodeSent={recipient =>
            setProgress({ phone: recipient, isCodeSent: true })
          }
        />
      )}
    </Screen>
  );
}
