import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@app/components/OverlayProvider';

import type { LocalLine } from '../sync/schemas';
import { useCartActions } from './useCartActions';

/** The next row moves under the finger, so a double tap removes two lines; one Undo must restore both. */
const UNDO_GROUP_INTERVAL_MS = 1500;

/** Returns a function that removes a line and offers Undo. */
export function useLineRemoval(): (line: LocalLine) => void {
  const { t } = useTranslation(['cart', 'common']);
  const showToast = useToast();
  const { removeLine } = useCartActions();
  const lastGroupRef = useRef({
    removedAt: 0,
    undoFunctions: [] as (() => void)[],
  });

  return useCallback(
    line => {
      const { removedAt, undoFunctions: previousFunctions } =
        lastGroupRef.current;
      const undoFunctions =
        Date.now() - removedAt < UNDO_GROUP_INTERVAL_MS
          ? previousFunctions
          : [];
      undoFunctions.push(removeLine(line));
      lastGroupRef.current = { removedAt: Date.now(), undoFunctions };
      showToast({
        message: t('toast.removed', { count: undoFunctions.length }),
        action: {
          label: t('common:actions.undo'),
          onPress: () =>
            undoFunctions.splice(0).forEach(undoRemoval => undoRemoval()),
        },
      });
    },
    [removeLine, showToast, t],
  );
}
