export {
  default,
  useConfirm,
  useToast,
  useToastOffset,
} from './OverlayProvider';
