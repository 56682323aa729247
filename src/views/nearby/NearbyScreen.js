import {useSelector} from 'react-redux';

import {describeError} from '../../redux/errorText';
import {selectConnectedDevice} from '../../redux/reducers/connectionReducer';
import {selectNearbyErrorCode} from '../../redux/reducers/nearbyReducer';
import Button from '../components/Button';
import Content from '../components/Content';
import Footer from '../components/Footer';
import Header from '../components/Header';
import Screen from '../components/Screen';
import StateView from '../components/StateView';
import {useRecoveryAction} from '../device/useRecoveryAction';
import NearbyList from './NearbyList';
import {useNearbySearch} from './useNearbySearch';

const NearbyScreen = () => {
  const restartSearch = useNearbySearch();
  const errorCode = useSelector(selectNearbyErrorCode);
  const recoveryAction = useRecoveryAction(errorCode);
  // A connected controller does not advertise, so the list lacks it.
  const connectedDevice = useSelector(selectConnectedDevice);
  const {title, advice} = describeError(errorCode);
  return (
    <Screen>
      <Header
        title="Nearby"
        subtitle={connectedDevice && `Connected to ${connectedDevice.name}`}
      />
      {errorCode === null ? (
        <NearbyList />
      ) : (
        <>
          <Content>
            <StateView
              icon={
                errorCode === 'locationServicesOff'
                  ? 'map-marker-off-outline'
                  : 'bluetooth-off'
              }
              tone="warning"
              title={title}
              message={advice}
            />
          </Content>
          <Footer>
            {recoveryAction && <Button {...recoveryAction} />}
            <Button
              title="Try again"
              variant={recoveryAction ? 'secondary' : 'primary'}
              onPress={restartSearch}
            />
          </Footer>
        </>
      )}
    </Screen>
  );
};

export default NearbyScreen;
