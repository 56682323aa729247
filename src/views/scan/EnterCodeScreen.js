import Header from '../components/Header';
import Screen from '../components/Screen';
import {useOpenDevice} from '../device/useOpenDevice';
import CodeForm from './CodeForm';

const EnterCodeScreen = ({route}) => {
  const openDevice = useOpenDevice();
  return (
    <Screen>
      <Header title="Type the code" />
      <CodeForm initialSerial={route.params?.serial} onSubmit={openDevice} />
    </Screen>
  );
};

export default EnterCodeScreen;
