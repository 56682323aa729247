import Header from '../components/Header';
import Screen from '../components/Screen';
import CodeForm from '../scan/CodeForm';
import {useOpenReview} from './useOpenReview';

const ReplacementCodeScreen = () => {
  const openReview = useOpenReview();
  return (
    <Screen>
      <Header title="Type the code" subtitle="From the new label" />
      <CodeForm onSubmit={openReview} />
    </Screen>
  );
};

export default ReplacementCodeScreen;
