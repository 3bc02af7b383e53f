import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useContext,
  useMemo,
  useState,
} from 'react';
import { useFocusEffect } from '@react-navigation/native';

import Confirmation, {
  type ConfirmationOptions,
  type ConfirmationProps,
} from './Confirmation';
import Toast, { type ToastOptions, type ToastPosition } from './Toast';

interface Overlays {
  showToast: (options: ToastOptions) => void;
  setToastPosition: (position: ToastPosition) => void;
  requestConfirmation: (options: ConfirmationOptions) => Promise<boolean>;
}

const OverlayContext = createContext<Overlays | null>(null);

export default function OverlayProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const [toastPosition, setToastPosition] = useState<ToastPosition>({
    edge: 'bottom',
    offset: 0,
  });
  const [confirmation, setConfirmation] = useState<ConfirmationProps | null>(
    null,
  );
  const dismissToast = useCallback(() => setToast(null), []);

  const overlays = useMemo<Overlays>(
    () => ({
      showToast: setToast,
      setToastPosition,
      requestConfirmation: options =>
        new Promise(resolve =>
          setConfirmation({
            ...options,
            onAnswer: isConfirmed => {
              setConfirmation(null);
              resolve(isConfirmed);
            },
          }),
        ),
    }),
    [],
  );

  return (
    <OverlayContext value={overlays}>
      {children}
      {toast && (
        <Toast
          toast={toast}
          position={toastPosition}
          onDismiss={dismissToast}
        />
      )}
      {confirmation && <Confirmation {...confirmation} />}
    </OverlayContext>
  );
}

function useOverlays(): Overlays {
  const overlays = useContext(OverlayContext);
  if (!overlays) throw new Error('OverlayProvider is missing from the tree');
  return overlays;
}

export function useToast(): Overlays['showToast'] {
  return useOverlays().showToast;
}

/** While this screen has the focus, keeps toasts `offset` points from the window's `edge`. */
export function useToastPosition({ edge, offset }: ToastPosition): void {
  const { setToastPosition } = useOverlays();
  useFocusEffect(
    useCallback(
      () => setToastPosition({ edge, offset }),
      [edge, offset, setToastPosition],
    ),
  );
}

export function useConfirm(): Overlays['requestConfirmation'] {
  return useOverlays().requestConfirmation;
}
