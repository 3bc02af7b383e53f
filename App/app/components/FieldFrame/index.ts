export { default, type FieldLabels, useFieldStyles } from './FieldFrame';
