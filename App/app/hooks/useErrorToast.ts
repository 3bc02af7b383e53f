import { useToast } from '@app/components/OverlayProvider';
import { useErrorMessage } from '@app/i18n';

export function useErrorToast(): (error: unknown) => void {
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  return error =>
    showToast({
      message: getErrorMessage(error),
      icon: 'alert-circle-outline',
    });
}
