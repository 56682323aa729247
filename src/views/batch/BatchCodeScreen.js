import {useDispatch} from 'react-redux';

import {scanPole} from '../../redux/actions/poleScanActions';
import Header from '../components/Header';
import Screen from '../components/Screen';
import CodeForm from '../scan/CodeForm';

const BatchCodeScreen = ({navigation}) => {
  const dispatch = useDispatch();

  const handleSubmit = (code) => {
    dispatch(scanPole(code));
    navigation.popTo('Batch', undefined, {merge: true});
  };

  return (
    <Screen>
      <Header title="Type the code" subtitle="Stand at this pole" />
      <CodeForm onSubmit={handleSubmit} />
    </Screen>
  );
};

export default BatchCodeScreen;
