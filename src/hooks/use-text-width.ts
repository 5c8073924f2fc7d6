import { useWindowDimensions } from 'react-native';

/** The window's width as text meets it: large text makes any screen a narrower one. */
export function useTextWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}
