import { useRequireSignIn } from '@app/features/session';
import { useAppNavigation } from '@app/navigation';

export function useOpenComposer(): () => void {
  const navigation = useAppNavigation();
  const requireSignIn = useRequireSignIn();
  return () => requireSignIn(() => navigation.navigate('NewPost'));
}
