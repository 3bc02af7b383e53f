import {
  type ComponentType,
  type ReactElement,
  useEffect,
  useRef,
  useState,
} from 'react';
import {
  Modal,
  Platform,
  Pressable,
  TextInput,
  useWindowDimensions,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import BottomSheet, {
  BottomSheetScrollView,
  BottomSheetTextInput,
} from '@gorhom/bottom-sheet';

import {
  type BareInputProps,
  InputComponentContext,
} from '@app/components/BareInput';
import { createThemedStyles, SPACING } from '@app/theme';

import SheetLayout, { type SheetContent } from './SheetLayout';
import { HANDLE_HEIGHT, SheetBackground, SheetHandle } from './SheetSurface';

export const SHEET_ANIMATION = { duration: 220 };

// The sheet's input calls a TextInput API that react-native-web lacks; browsers avoid the keyboard by themselves.
const SheetInput = (
  Platform.OS === 'web' ? TextInput : BottomSheetTextInput
) as ComponentType<BareInputProps>;

interface DraggableSheetProps extends SheetContent {
  isOpen: boolean;
  isFullHeight: boolean;
}

/**
 * Hosted in a `Modal` instead of the library's portal, so that the content keeps its React
 * contexts, covers native modals, traps focus, and closes on Escape and Android's back button.
 */
export default function DraggableSheet({
  isOpen,
  isFullHeight,
  ...content
}: DraggableSheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const [heights, setHeights] = useState({ header: 0, content: 0, footer: 0 });

  const maxHeight = useWindowDimensions().height - insets.top - SPACING.xxl;
  const naturalHeight =
    HANDLE_HEIGHT + heights.header + heights.content + heights.footer;

  useEffect(() => {
    if (isOpen) sheetRef.current?.expand();
    else sheetRef.current?.close();
  }, [isOpen]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={content.title}
      onRequestClose={content.onClose}
    >
      <GestureHandlerRootView style={styles.root}>
        {isOpen && (
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={content.onClose}
            style={styles.backdrop}
          />
        )}
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          snapPoints={[
            isFullHeight ? maxHeight : Math.min(naturalHeight, maxHeight),
          ]}
          enableDynamicSizing={false}
          enablePanDownToClose
          enableContentPanningGesture={Platform.OS !== 'web'}
          topInset={insets.top}
          keyboardBlurBehavior="restore"
          animationConfigs={SHEET_ANIMATION}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          onClose={() => isOpen && content.onClose()}
        >
          <InputComponentContext value={SheetInput}>
            <SheetLayout
              {...content}
              ScrollComponent={BottomSheetScrollView}
              bottomInset={insets.bottom}
              onMeasure={(part, height) =>
                setHeights(current => ({ ...current, [part]: height }))
              }
            />
          </InputComponentContext>
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles(colors => ({
  root: { flex: 1 },
  backdrop: {
    position: 'absolute',
    inset: 0,
    backgroundColor: colors.backdrop,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
