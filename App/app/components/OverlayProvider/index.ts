export { default, useConfirm, useToast } from './OverlayProvider';
