export {
  type BareInputProps,
  default,
  InputComponentContext,
} from './BareInput';
