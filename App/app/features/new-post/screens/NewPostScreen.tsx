import type { ReactElement } from 'react';

import { SignInGate } from '@app/features/account';

import Composer from '../components/Composer';

export default function NewPostScreen(): ReactElement {
  return <SignInGate icon="plus-box-outline">{() => <Composer />}</SignInGate>;
}
