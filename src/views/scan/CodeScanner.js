import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../assets/metrics';
import {createStyleHook} from '../../assets/theme';
import {parseControllerCode} from '../../controller/controllerCode';
import {useServices} from '../ServicesContext';
import Banner from '../components/Banner';
import {useIsInForeground} from '../components/useIsInForeground';
import CameraBrackets from './CameraBrackets';
import CameraProblem from './CameraProblem';
import {useCameraPermission} from './useCameraPermission';

// The camera reports a code on every frame. It counts as a new scan only after
// it has been out of view for this long.
const CODE_ABSENCE_MS = 2500;

/**
 * The camera with its permission and error states. It fills its parent and
 * calls `onScan({serial, key})` once for each controller code shown to it.
 * While `isPaused` the picture stays and no code is reported.
 */
const CodeScanner = ({isTorchOn, isPaused = false, isCompact, onScan}) => {
  const styles = useStyles();
  const {QrCamera} = useServices();
  const permission = useCameraPermission();
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const [isCameraMissing, setIsCameraMissing] = useState(false);
  const [isForeignCodeShown, setIsForeignCodeShown] = useState(false);
  const visibleCodeRef = useRef({text: null, timeout: null});

  useEffect(() => () => clearTimeout(visibleCodeRef.current.timeout), []);

  const handleCode = (text) => {
    const isRepeat = text === visibleCodeRef.current.text;
    if (isPaused && !isRepeat) {
      return;
    }
    clearTimeout(visibleCodeRef.current.timeout);
    visibleCodeRef.current = {
      text,
      timeout: setTimeout(() => {
        visibleCodeRef.current.text = null;
        setIsForeignCodeShown(false);
      }, CODE_ABSENCE_MS),
    };
    if (isRepeat) {
      return;
    }
    const code = parseControllerCode(text);
    setIsForeignCodeShown(code === null);
    if (code !== null) {
      onScan(code);
    }
  };

  const isDenied = permission === 'denied' || permission === 'blocked';
  if (isDenied || isCameraMissing || permission === 'unavailable') {
    return <CameraProblem isDenied={isDenied} isCompact={isCompact} />;
  }
  return (
    <View style={styles.viewfinder}>
      {permission === 'granted' && (
        <QrCamera
          isActive={isFocused && isInForeground}
          isTorchOn={isTorchOn}
          onCode={handleCode}
          onUnavailable={() => setIsCameraMissing(true)}
          style={StyleSheet.absoluteFill}
        />
      )}
      <CameraBrackets />
      {isForeignCodeShown && (
        <View style={styles.message}>
          <Banner
            tone="error"
            title="Not a controller code"
            message="Scan the code on the controller’s own label."
          />
        </View>
      )}
    </View>
  );
};

const useStyles = createStyleHook((colors) => ({
  viewfinder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.nightTop,
  },
  message: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: spacing.lg,
  },
}));

export default CodeScanner;
