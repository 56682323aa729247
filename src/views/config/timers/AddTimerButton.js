import {useNavigation} from '@react-navigation/native';

import {MAX_TIMERS} from '../../../lighting/configSchema';
import Button from '../../components/Button';
import Hint from '../../components/Hint';

const AddTimerButton = ({deviceId, timers}) => {
  const navigation = useNavigation();
  const isFull = timers.length >= MAX_TIMERS;
  return (
    <>
      {isFull && <Hint>A controller holds at most {MAX_TIMERS} timers.</Hint>}
      <Button
        title="Add timer"
        icon="plus"
        isDisabled={isFull}
        onPress={() =>
          navigation.navigate('TimerEditor', {
            deviceId,
            timerIndex: timers.length,
          })
        }
      />
    </>
  );
};

export default AddTimerButton;
