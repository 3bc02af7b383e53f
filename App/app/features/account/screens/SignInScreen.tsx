import { type ReactElement, useEffect, useState } from 'react';

import { SIGN_IN_CODE_LIFETIME_SECONDS } from '@avdar/domain';

import Screen from '@app/components/Screen';
import { useCurrentUser } from '@app/features/session';
import type { ScreenProps } from '@app/navigation';
import { useAppStore } from '@app/redux';

import CodeForm from '../components/CodeForm';
import PhoneForm from '../components/PhoneForm';
import { type SignInProgress, signInProgressed } from '../slice';

function omitExpiredCode(progress: SignInProgress): SignInProgress {
  const ageSeconds = (Date.now() - (progress.codeSentAt ?? 0)) / 1000;
  return ageSeconds < SIGN_IN_CODE_LIFETIME_SECONDS
    ? progress
    : { ...progress, codeSentAt: null };
}

export default function SignInScreen({
  navigation,
}: ScreenProps<'SignIn'>): ReactElement {
  const isSignedIn = useCurrentUser() !== null;
  const store = useAppStore();
  // A copy, so that the form stays while the modal closes after a sign-in.
  const [{ phone, codeSentAt }, setProgress] = useState(() =>
    omitExpiredCode(store.getState().signIn),
  );
  const saveProgress = (progress: SignInProgress): void => {
    setProgress(progress);
    store.dispatch(signInProgressed(progress));
  };
  const handleCodeSent = (recipient: string): void =>
    saveProgress({ phone: recipient, codeSentAt: Date.now() });

  useEffect(() => {
    if (isSignedIn) navigation.goBack();
  }, [isSignedIn, navigation]);

  return (
    <Screen>
      {codeSentAt ? (
        <CodeForm
          phone={phone}
          sentAt={codeSentAt}
          onCodeSent={handleCodeSent}
          onChangePhone={() => saveProgress({ phone, codeSentAt: null })}
        />
      ) : (
        <PhoneForm initialPhone={phone} onCodeSent={handleCodeSent} />
      )}
    </Screen>
  );
}
