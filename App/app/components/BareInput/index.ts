export { default, type BareInputProps, InputComponentContext } from './BareInput';
