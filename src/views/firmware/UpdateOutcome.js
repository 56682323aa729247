import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';

import {TONES} from '../../assets/theme';
import {describeUpdate} from '../../redux/actions/firmwareText';
import {selectIsConnected} from '../../redux/reducers/connectionReducer';
import Button from '../components/Button';
import Content from '../components/Content';
import Footer from '../components/Footer';
import StateView from '../components/StateView';
import DeviceAlerts from '../device/DeviceAlerts';
import LinkBar from '../device/LinkBar';
import FinishUpdateButton from './FinishUpdateButton';

const RETRIED_PHASES = ['failed', 'cancelled'];

/** The end of an update, with the action that follows from it. */
const UpdateOutcome = ({device, update, onRetry}) => {
  const navigation = useNavigation();
  const isConnected = useSelector((state) =>
    selectIsConnected(state, device.id),
  );
  const {tone, title, description} = describeUpdate(update);
  const isPending = update.phase === 'pending';
  const canRetry = RETRIED_PHASES.includes(update.phase);
  return (
    <>
      <LinkBar device={device} />
      <Content>
        <DeviceAlerts device={device} />
        <StateView
          icon={TONES[tone].icon}
          tone={tone}
          title={title}
          message={description}
        />
      </Content>
      <Footer>
        {isPending && <FinishUpdateButton device={device} />}
        {canRetry && (
          <Button
            title="Update again"
            isDisabled={!isConnected}
            onPress={onRetry}
          />
        )}
        {!isPending && !canRetry && (
          <Button title="Done" onPress={navigation.goBack} />
        )}
      </Footer>
    </>
  );
};

export default UpdateOutcome;
