import {useSelector} from 'react-redux';

import {
  selectHasSyncFailed,
  selectIsOnline,
  selectIsSyncing,
  selectLastFullSyncAt,
} from '../../redux/reducers/syncReducer';
import StateView from '../components/StateView';

const EmptyProfileList = () => {
  const isServerUnreachable = useSelector(
    (state) => !selectIsOnline(state) || selectHasSyncFailed(state),
  );
  const isFirstSyncRunning = useSelector(
    (state) => selectIsSyncing(state) && selectLastFullSyncAt(state) === null,
  );
  if (isFirstSyncRunning && !isServerUnreachable) {
    return <StateView isLoading message="Loading profiles" />;
  }
  return (
    <StateView
      icon="bookmark-multiple-outline"
      title="No profiles saved"
      message={
        isServerUnreachable
          ? 'Your colleagues’ profiles appear once the server can be reached. You can save your own now.'
          : 'Set up one luminaire, save its settings as a profile and apply them to the others.'
      }
    />
  );
};

export default EmptyProfileList;
