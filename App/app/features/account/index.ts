export { default as PhoneField } from './components/PhoneField';
export { default as SignInButton } from './components/SignInButton';
export { default as SignInGate } from './components/SignInGate';
export { phoneSuggested } from './slice';
