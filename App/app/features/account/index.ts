export { default as PhoneField } from './components/PhoneField';
export { default as SignInGate } from './components/SignInGate';
