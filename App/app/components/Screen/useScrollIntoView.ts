import { createContext, useContext } from 'react';
import type { View } from 'react-native';

type ScrollIntoView = (view: View) => void;

export const ScrollIntoViewContext = createContext<ScrollIntoView>(() => {});

/** Returns a function that scrolls the enclosing `Screen` to a view. A phone does that itself only for a text input. */
export function useScrollIntoView(): ScrollIntoView {
  return useContext(ScrollIntoViewContext);
}
