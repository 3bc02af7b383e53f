import { useEffect } from 'react';

import { useAppNavigation } from './hooks';
import { useDiscardConfirmation } from './useDiscardConfirmation';

/** Closes a form's screen once it is finished, and asks before discarding it unfinished. */
export function useFormDismissal({
  isDirty,
  isFinished,
}: {
  isDirty: boolean;
  isFinished: boolean;
}): void {
  const navigation = useAppNavigation();
  useDiscardConfirmation(isDirty && !isFinished);
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);
}
