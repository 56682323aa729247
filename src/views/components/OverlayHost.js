import {createContext, useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';

export const OverlayContext = createContext(null);

/**
 * Draws sheets above the navigator. Native modals are not used, because iOS
 * refuses to present one, or a picker, while another is closing.
 */
const OverlayHost = ({children}) => {
  const [elementsById, setElementsById] = useState({});

  const setOverlay = useCallback((id, element) => {
    setElementsById(({[id]: previousElement, ...otherElements}) =>
      element === null ? otherElements : {...otherElements, [id]: element},
    );
  }, []);

  const overlays = Object.entries(elementsById);
  return (
    <OverlayContext value={setOverlay}>
      <View aria-hidden={overlays.length > 0} style={styles.content}>
        {children}
      </View>
      {overlays.map(([id, element]) => (
        <View key={id} style={StyleSheet.absoluteFill}>
          {element}
        </View>
      ))}
    </OverlayContext>
  );
};

const styles = StyleSheet.create({
  content: {flex: 1},
});

export default OverlayHost;
