export { default, type LabeledInputProps } from './LabeledInput';
