export { default, type ScreenFrameProps } from './Screen';
