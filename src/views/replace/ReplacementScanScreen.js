import ScanView from '../scan/ScanView';
import {useOpenReview} from './useOpenReview';

const ReplacementScanScreen = ({navigation, route}) => {
  const openReview = useOpenReview();
  return (
    <ScanView
      title="Replace controller"
      subtitle="Point at the new label"
      onScan={openReview}
      onTypeCode={() => navigation.navigate('ReplacementCode', route.params)}
    />
  );
};

export default ReplacementScanScreen;
