export * from './hooks/useCurrentUser';
export * from './hooks/useRequireSignIn';
export { obtainToken, saveSession, saveUser } from './sessionThunks';
export {
  type OwnerChange,
  ownerChanged,
  selectCurrentUser,
  selectToken,
  selectUserId,
  signOutRequested,
} from './slice';
