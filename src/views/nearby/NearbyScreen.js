import {useSelector} from 'react-redux';

import {describeError} from '../../redux/errorText';
import {selectConnectedDevice} from '../../redux/reducers/connectionReducer';
import {selectNearbyErrorCode} from '../../redux/reducers/nearbyReducer';
import Content from '../components/Content';
import Header from '../components/Header';
import Screen from '../components/Screen';
import StateView from '../components/StateView';
import RetryFooter from '../device/RetryFooter';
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
          <RetryFooter
            recoveryAction={recoveryAction}
            onRetry={restartSearch}
          />
        </>
      )}
    </Screen>
  );
};

export default NearbyScreen;
