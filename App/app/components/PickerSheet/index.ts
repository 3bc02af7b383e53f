export { default, type PickerOption } from './PickerSheet';
