import { useWindowDimensions } from 'react-native';

const SHORT_SCREEN_HEIGHT = 700;

export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
}
