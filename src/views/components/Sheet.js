import {useContext, useId, useLayoutEffect} from 'react';
import {Keyboard} from 'react-native';

import {OverlayContext} from './OverlayHost';
import SheetPanel from './SheetPanel';

/**
 * A modal bottom sheet, open while it is mounted. Its children render in the
 * OverlayHost, outside the screen's navigation context.
 */
const Sheet = (panelProps) => {
  const setOverlay = useContext(OverlayContext);
  const id = useId();

  // The panel makes room only for a keyboard that opens after it.
  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);
  useLayoutEffect(() => {
    setOverlay(id, <SheetPanel {...panelProps} />);
  });
  useLayoutEffect(() => () => setOverlay(id, null), [id, setOverlay]);

  return null;
};

export default Sheet;
