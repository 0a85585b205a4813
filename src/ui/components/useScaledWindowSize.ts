import {useWindowDimensions} from 'react-native';

/** Returns the window size divided by the font scale, so that one breakpoint covers small phones and large text. */
export function useScaledWindowSize() {
  const {width, height, fontScale} = useWindowDimensions();
  return {width: width / fontScale, height: height / fontScale};
}
