import {useOpenDevice} from '../device/useOpenDevice';
import ScanView from './ScanView';

const ScanScreen = ({navigation}) => {
  const openDevice = useOpenDevice();
  return (
    <ScanView
      leading="close"
      title="Scan QR"
      subtitle="Point at the controller’s label"
      onScan={openDevice}
      onTypeCode={() => navigation.navigate('EnterCode')}
    />
  );
};

export default ScanScreen;
