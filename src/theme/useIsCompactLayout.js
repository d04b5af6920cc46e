import {useWindowDimensions} from 'react-native';

const MIN_REGULAR_WIDTH = 350;

/** Tells whether a narrow screen or enlarged text leaves too little room for side-by-side parts. */
export function useIsCompactLayout() {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
