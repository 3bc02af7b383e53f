export { default } from './PickerField';
