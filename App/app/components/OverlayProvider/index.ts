export {
  default,
  useConfirm,
  useToast,
  useToastPosition,
} from './OverlayProvider';
