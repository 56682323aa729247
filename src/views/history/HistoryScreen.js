import {useMemo} from 'react';
import {useSelector} from 'react-redux';

import {loadHistoryPage} from '../../redux/actions/historyBrowseActions';
import {selectDeviceById} from '../../redux/reducers/deviceReducer';
import {selectHistoryRevision} from '../../redux/reducers/historyReducer';
import Header from '../components/Header';
import PendingContent from '../components/PendingContent';
import Screen from '../components/Screen';
import {useThunkResult} from '../components/useThunkResult';
import HistoryList from './HistoryList';

/** `serial` names a device that may no longer be in the device list. */
const HistoryScreen = ({route}) => {
  const {deviceId, serial} = route.params ?? {};
  const device = useSelector((state) => selectDeviceById(state, deviceId));
  const revision = useSelector(selectHistoryRevision);
  const thunk = useMemo(() => loadHistoryPage({deviceId}), [deviceId]);
  const {phase, result, retry} = useThunkResult(thunk, revision);

  return (
    <Screen>
      <Header
        title="History"
        subtitle={deviceId ? (serial ?? device?.name) : 'All devices'}
      />
      {phase === 'ready' ? (
        <HistoryList deviceId={deviceId} firstPage={result} />
      ) : (
        <PendingContent phase={phase} subject="the history" onRetry={retry} />
      )}
    </Screen>
  );
};

export default HistoryScreen;
