import {useWindowDimensions} from 'react-native';

const COMPACT_HEIGHT = 700;

/** True on small phones, where illustrations shrink to leave room for the controls. */
export function useIsCompactHeight(): boolean {
  return useWindowDimensions().height < COMPACT_HEIGHT;
}
