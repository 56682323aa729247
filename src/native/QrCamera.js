import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  useSyncExternalStore,
} from 'react';
import {AppState, View} from 'react-native';
import {Camera, getDefaultCameraDevice} from 'react-native-vision-camera';
import {useBarcodeScannerOutput} from 'react-native-vision-camera-barcode-scanner';

// A new array would reconfigure the camera session on every render.
const BARCODE_FORMATS = ['qr-code'];

const ignoreError = () => {};

const subscribeToAppState = (listener) => {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
};

const isAppInForeground = () => AppState.currentState !== 'background';

// The library's own hook returns undefined both while loading and without a camera.
const useBackCamera = (onUnavailable) => {
  const [device, setDevice] = useState(null);
  const reportUnavailable = useEffectEvent(() => onUnavailable());

  useEffect(() => {
    let isMounted = true;
    getDefaultCameraDevice('back')
      .catch(() => null)
      .then((foundDevice) => {
        if (foundDevice) {
          setDevice(foundDevice);
        } else if (isMounted) {
          reportUnavailable();
        }
      });
    return () => {
      isMounted = false;
    };
  }, []);

  return device;
};

/**
 * The back camera's preview. Mount it only with the camera permission. It calls
 * `onCode(text)` for each QR code in each frame, and `onUnavailable()` if there
 * is no camera or the camera fails.
 */
const QrCamera = ({isActive, isTorchOn, onCode, onUnavailable, style}) => {
  const device = useBackCamera(onUnavailable);
  const cameraRef = useRef(null);
  const [isRunning, setIsRunning] = useState(false);
  const isInForeground = useSyncExternalStore(
    subscribeToAppState,
    isAppInForeground,
  );
  const isScanning = isActive && isInForeground;

  const scannerOutput = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: (barcodes) => {
      for (const {rawValue} of barcodes) {
        // Frames still arrive while the session is stopping.
        if (isScanning && rawValue) {
          onCode(rawValue);
        }
      }
    },
    // An unreadable frame is followed by the next one.
    onError: ignoreError,
  });

  // The `torchMode` prop is not reapplied when the session restarts, and its
  // failures (Android rejects while the camera is closed) would reach `onError`.
  useEffect(() => {
    if (isRunning && device.hasTorch) {
      cameraRef.current.controller
        ?.setTorchMode(isTorchOn ? 'on' : 'off')
        .catch(ignoreError);
    }
  }, [device, isRunning, isTorchOn]);

  if (device === null) {
    return <View style={style} />;
  }
  return (
    <Camera
      ref={cameraRef}
      style={style}
      device={device}
      outputs={[scannerOutput]}
      isActive={isScanning}
      orientationSource="interface"
      // Android's default SurfaceView ignores clipping and screen transitions.
      implementationMode="compatible"
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={() => onUnavailable()}
    />
  );
};

export default QrCamera;
