export * from './hooks/useCurrentUser';
export * from './hooks/useRequireSignIn';
export { saveSession, saveUser } from './sessionThunks';
export { ownerChanged, selectToken, signOutRequested } from './slice';
