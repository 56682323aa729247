import {useEffect, useRef} from 'react';
import {View} from 'react-native';

// A real camera reports a visible code on every frame.
const FRAMES_PER_CODE = 3;

/** Returns a `QrCamera` component and `showCode`, which holds a code before it. */
export const createFakeCamera = () => {
  const listeners = new Set();
  let isAvailable = true;

  const QrCamera = ({isActive, isTorchOn, onCode, onUnavailable, style}) => {
    const onCodeRef = useRef(onCode);
    useEffect(() => {
      onCodeRef.current = onCode;
    });
    useEffect(() => {
      if (!isActive) {
        return;
      }
      const listener = (text) => onCodeRef.current(text);
      listeners.add(listener);
      return () => listeners.delete(listener);
    }, [isActive]);
    useEffect(() => {
      if (!isAvailable) {
        onUnavailable();
      }
    }, [onUnavailable]);
    const backgroundColor = isTorchOn ? '#5B6580' : '#262F47';
    return <View testID="camera" style={[style, {backgroundColor}]} />;
  };

  const showCode = (text) => {
    for (let frame = 0; frame < FRAMES_PER_CODE; frame++) {
      listeners.forEach((listener) => listener(text));
    }
  };

  const setAvailable = (value) => {
    isAvailable = value;
  };

  return {QrCamera, showCode, setAvailable, isActive: () => listeners.size > 0};
};
