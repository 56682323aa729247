import Button from '../components/Button';
import Footer from '../components/Footer';
import Header from '../components/Header';
import Screen from '../components/Screen';
import {useOpenDevice} from '../device/useOpenDevice';
import CodeScanner from './CodeScanner';
import {useTorch} from './useTorch';

const ScanScreen = ({navigation}) => {
  const openDevice = useOpenDevice();
  const {isTorchOn, torchAction} = useTorch();
  return (
    <Screen>
      <Header
        leading="close"
        title="Scan QR"
        subtitle="Point at the controller’s label"
        actions={[torchAction]}
      />
      <CodeScanner isTorchOn={isTorchOn} onScan={openDevice} />
      <Footer>
        <Button
          title="Type the code instead"
          icon="keyboard-outline"
          variant="secondary"
          onPress={() => navigation.navigate('EnterCode')}
        />
      </Footer>
    </Screen>
  );
};

export default ScanScreen;
