import Button from '../components/Button';
import Footer from '../components/Footer';
import Header from '../components/Header';
import Screen from '../components/Screen';
import CodeScanner from '../scan/CodeScanner';
import {useTorch} from '../scan/useTorch';
import {useOpenReview} from './useOpenReview';

const ReplacementScanScreen = ({navigation, route}) => {
  const openReview = useOpenReview();
  const {isTorchOn, torchAction} = useTorch();
  return (
    <Screen>
      <Header
        title="Replace controller"
        subtitle="Point at the new label"
        actions={[torchAction]}
      />
      <CodeScanner isTorchOn={isTorchOn} onScan={openReview} />
      <Footer>
        <Button
          title="Type the code instead"
          icon="keyboard-outline"
          variant="secondary"
          onPress={() => navigation.navigate('ReplacementCode', route.params)}
        />
      </Footer>
    </Screen>
  );
};

export default ReplacementScanScreen;
