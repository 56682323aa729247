import FirmwareDownloadsScreen from './FirmwareDownloadsScreen';
import FirmwareUpdateScreen from './FirmwareUpdateScreen';

export const firmwareScreens = {
  FirmwareUpdate: FirmwareUpdateScreen,
  FirmwareDownloads: FirmwareDownloadsScreen,
};
