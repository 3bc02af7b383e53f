import type { TokenStorage } from '@app/services';

const SESSION_KEY = 'avdar.session';

export const tokenStorage: TokenStorage = {
  read: async () => localStorage.getItem(SESSION_KEY),
  write: async value => localStorage.setItem(SESSION_KEY, value),
  clear: async () => localStorage.removeItem(SESSION_KEY),
  // Web Locks exist only on HTTPS and localhost.
  runExclusive: async task =>
    await (isSecureContext
      ? navigator.locks.request(SESSION_KEY, task)
      : task()),
  onExternalChange(listener) {
    const handleStorage = ({ key }: StorageEvent): void => {
      // The key is null when the storage was cleared.
      if (key === SESSION_KEY || key === null) listener();
    };
    addEventListener('storage', handleStorage);
    return () => removeEventListener('storage', handleStorage);
  },
};
