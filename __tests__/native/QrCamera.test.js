import {act, render} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {
  Camera,
  controller,
  getDefaultCameraDevice,
} from 'react-native-vision-camera';

import QrCamera from '../../src/native/QrCamera';

jest.mock('react-native-vision-camera', () => {
  const {useImperativeHandle} = require('react');
  const cameraController = {setTorchMode: jest.fn()};
  return {
    controller: cameraController,
    getDefaultCameraDevice: jest.fn(),
    Camera: jest.fn(({ref}) => {
      useImperativeHandle(ref, () => ({controller: cameraController}));
      return null;
    }),
  };
});
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: (options) => options,
}));

const getCameraProps = () => Camera.mock.lastCall[0];
const getScannerOptions = () => getCameraProps().outputs[0];

const renderCamera = async (initialProps) => {
  const callbacks = {onCode: jest.fn(), onUnavailable: jest.fn()};
  const createElement = (props) => (
    <QrCamera isActive isTorchOn={false} {...callbacks} {...props} />
  );
  const {rerender} = render(createElement(initialProps));
  await act(async () => {});
  return {...callbacks, setProps: (props) => rerender(createElement(props))};
};

const setAppState = (state) =>
  act(() => {
    AppState.currentState = state;
    AppState.addEventListener.mock.lastCall[1](state);
  });

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
  getDefaultCameraDevice.mockResolvedValue({hasTorch: true});
  controller.setTorchMode.mockResolvedValue();
});

test('each text code in a frame is reported', async () => {
  const {onCode} = await renderCamera();
  getScannerOptions().onBarcodeScanned([
    {rawValue: 'first'},
    {rawValue: undefined},
    {rawValue: 'second'},
  ]);
  expect(onCode.mock.calls).toEqual([['first'], ['second']]);
});

test('a frame that arrives after deactivation is dropped', async () => {
  const {onCode, setProps} = await renderCamera();
  setProps({isActive: false});
  getScannerOptions().onBarcodeScanned([{rawValue: 'late'}]);
  expect(onCode).not.toHaveBeenCalled();
});

test('the camera runs only in the foreground', async () => {
  await renderCamera();
  setAppState('background');
  expect(getCameraProps().isActive).toBe(false);
  setAppState('active');
  expect(getCameraProps().isActive).toBe(true);
});

test('a render keeps the identity of barcodeFormats', async () => {
  const {setProps} = await renderCamera();
  const {barcodeFormats} = getScannerOptions();
  setProps({isTorchOn: true});
  expect(getScannerOptions().barcodeFormats).toBe(barcodeFormats);
});

test('a camera that is still loading is not reported as unavailable', async () => {
  getDefaultCameraDevice.mockReturnValue(new Promise(() => {}));
  const {onUnavailable} = await renderCamera();
  expect(onUnavailable).not.toHaveBeenCalled();
});

test.each([
  ['no camera', async () => undefined],
  ['a failed look-up', () => Promise.reject(new Error('CameraX failed'))],
])('%s is reported as unavailable', async (name, getDevice) => {
  getDefaultCameraDevice.mockImplementation(getDevice);
  const {onUnavailable} = await renderCamera();
  expect(onUnavailable).toHaveBeenCalledTimes(1);
  expect(Camera).not.toHaveBeenCalled();
});

test('a session error is reported as unavailable', async () => {
  const {onUnavailable} = await renderCamera();
  getCameraProps().onError(new Error('Camera is disabled'));
  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

test('the torch is set each time the session starts, and not before', async () => {
  await renderCamera({isTorchOn: true});
  expect(controller.setTorchMode).not.toHaveBeenCalled();
  act(() => getCameraProps().onStarted());
  act(() => getCameraProps().onStopped());
  act(() => getCameraProps().onStarted());
  expect(controller.setTorchMode.mock.calls).toEqual([['on'], ['on']]);
});

test('a camera without a torch gets no torch command', async () => {
  getDefaultCameraDevice.mockResolvedValue({hasTorch: false});
  await renderCamera({isTorchOn: true});
  act(() => getCameraProps().onStarted());
  expect(controller.setTorchMode).not.toHaveBeenCalled();
});

test('a torch or frame error is not reported as unavailable', async () => {
  controller.setTorchMode.mockRejectedValue(new Error('Camera is not active'));
  const {onUnavailable} = await renderCamera({isTorchOn: true});
  await act(async () => getCameraProps().onStarted());
  getScannerOptions().onError(new Error('Unreadable frame'));
  expect(onUnavailable).not.toHaveBeenCalled();
});
