export { default, type ScreenFrameProps } from './Screen';
export { useScrollIntoView } from './useScrollIntoView';
