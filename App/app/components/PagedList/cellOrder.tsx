import type { ReactElement, RefObject } from 'react';
import { Platform, View, type ViewProps } from 'react-native';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { debounce } from 'es-toolkit/function';

const SCROLL_END_DELAY_MS = 200;

function IndexedCell({
  index,
  ...viewProps
}: ViewProps & { index: number }): ReactElement {
  return <View {...viewProps} {...{ dataSet: { cellIndex: index } }} />;
}

function sortCells(list: HTMLElement): void {
  const cells = [
    ...list.querySelectorAll<HTMLElement>('[data-cell-index]'),
  ].sort(
    (left, right) =>
      Number(left.dataset.cellIndex) - Number(right.dataset.cellIndex),
  );
  // Moving an element blurs it, so the other cells move around the focused one.
  const focusedIndex = cells.findIndex(cell =>
    cell.contains(document.activeElement),
  );
  const fixedIndex =
    focusedIndex < 0 ? Math.floor(cells.length / 2) : focusedIndex;
  for (let index = fixedIndex; index > 0; index--) {
    if (cells[index]!.previousSibling !== cells[index - 1])
      cells[index]!.before(cells[index - 1]!);
  }
  for (let index = fixedIndex; index < cells.length - 1; index++) {
    if (cells[index]!.nextSibling !== cells[index + 1])
      cells[index]!.after(cells[index + 1]!);
  }
}

// Moving cells during a fling would drop frames.
const sortCellsAfterScroll = debounce(sortCells, SCROLL_END_DELAY_MS);

/** FlashList leaves recycled cells in any DOM order, which the Tab key and screen readers would follow. */
export function getCellOrderProps(
  listRef: RefObject<Pick<FlashListRef<unknown>, 'getScrollableNode'> | null>,
): Pick<
  FlashListProps<unknown>,
  'CellRendererComponent' | 'onCommitLayoutEffect'
> {
  if (Platform.OS !== 'web') return {};
  return {
    CellRendererComponent: IndexedCell,
    onCommitLayoutEffect() {
      const list: HTMLElement | undefined =
        listRef.current?.getScrollableNode();
      if (list?.querySelector(':focus-visible')) sortCells(list);
      else if (list) sortCellsAfterScroll(list);
    },
  };
}
