export { default as OverlayLabel } from './components/OverlayLabel';
export { postPublished } from './slice';
export { getTextColor } from './utils/textPost';
