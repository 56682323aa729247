import {useWindowDimensions} from 'react-native';

const MIN_SCALED_WIDTH = 270;

/** True if the phone's text size leaves too little width for text beside an icon or a control. */
export const useIsTextLarge = () => {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
};
