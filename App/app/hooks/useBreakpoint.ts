import { useWindowDimensions } from 'react-native';

const WIDE_BREAKPOINT = 900;

export function useBreakpoint(): { width: number; isWide: boolean } {
  const { width } = useWindowDimensions();
  return { width, isWide: width >= WIDE_BREAKPOINT };
}
