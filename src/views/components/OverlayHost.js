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
    setElementsById((elements) => {
      const {[id]: previousElement, ...otherElements} = elements;
      // Replacing an element keeps its position in the stack.
      return element === null ? otherElements : {...elements, [id]: element};
    });
  }, []);

  const overlays = Object.entries(elementsById);
  return (
    <OverlayContext value={setOverlay}>
      {/* A flattened view would remount its native children when it is hidden. */}
      <View
        collapsable={false}
        aria-hidden={overlays.length > 0}
        style={styles.content}
      >
        {children}
      </View>
      {overlays.map(([id, element], index) => (
        <View
          key={id}
          collapsable={false}
          aria-hidden={index < overlays.length - 1}
          style={StyleSheet.absoluteFill}
        >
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
