import Button from '../components/Button';
import Footer from '../components/Footer';
import Header from '../components/Header';
import Screen from '../components/Screen';
import CodeScanner from './CodeScanner';
import {useTorch} from './useTorch';

/** A whole screen that scans one label. Other props go to the Header. */
const ScanView = ({onScan, onTypeCode, ...headerProps}) => {
  const {isTorchOn, torchAction} = useTorch();
  return (
    <Screen>
      <Header {...headerProps} actions={[torchAction]} />
      <CodeScanner isTorchOn={isTorchOn} onScan={onScan} />
      <Footer>
        <Button
          title="Type the code instead"
          icon="keyboard-outline"
          variant="secondary"
          onPress={onTypeCode}
        />
      </Footer>
    </Screen>
  );
};

export default ScanView;
