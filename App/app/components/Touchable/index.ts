export { default, type TouchableProps } from './Touchable';
