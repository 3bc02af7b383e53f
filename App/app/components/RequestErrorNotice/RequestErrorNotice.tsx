import type { ReactElement } from 'react';

import Notice from '@app/components/Notice';
import { useErrorMessage } from '@app/i18n';

/** Explains a failed request. Renders nothing without an error. */
export default function RequestErrorNotice({
  error,
}: {
  error: unknown;
}): ReactElement | null {
  const getErrorMessage = useErrorMessage();
  return error ? (
    <Notice tone="danger" message={getErrorMessage(error)} />
  ) : null;
}
