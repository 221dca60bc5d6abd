import { useWindowDimensions } from 'react-native';

interface WindowShape {
  width: number;
  height: number;
  /** A phone on its side: panels go beside each other, not on top. */
  isPhoneLandscape: boolean;
  /** Little height to spare, so spacing tightens. */
  isShort: boolean;
}

export function useWindowShape(): WindowShape {
  const { width, height } = useWindowDimensions();
  return { width, height, isPhoneLandscape: width > height && height < 500, isShort: height < 700 };
}
