export { default, type TextProps, type TextVariant } from './Text';
