import {shallowEqual, useDispatch, useSelector} from 'react-redux';

import {formatChangeCount} from '../../lighting/valueText';
import {syncNow} from '../../redux/actions/syncActions';
import {
  selectHasSyncFailed,
  selectInvalidPaths,
  selectIsOnline,
  selectIsSyncing,
  selectPendingCount,
  selectRefusedCount,
} from '../../redux/reducers/syncReducer';
import Banner from '../components/Banner';

const selectSyncFacts = (state) => ({
  isOnline: selectIsOnline(state),
  isSyncing: selectIsSyncing(state),
  hasFailed: selectHasSyncFailed(state),
  pendingCount: selectPendingCount(state),
  refusedCount: selectRefusedCount(state),
  invalidCount: selectInvalidPaths(state).length,
});

const describeSync = (facts) => {
  const pendingText =
    facts.pendingCount > 0
      ? `${formatChangeCount(facts.pendingCount)} waiting to be sent.`
      : 'Nothing is waiting to be sent.';
  if (!facts.isOnline) {
    return {
      tone: facts.pendingCount > 0 ? 'warning' : 'neutral',
      icon: 'wifi-off',
      title: 'Offline',
      message: `${pendingText} Polelux syncs when you are back online.`,
    };
  }
  if (facts.isSyncing) {
    return {
      tone: 'neutral',
      icon: 'cloud-sync-outline',
      title: 'Syncing',
      message: pendingText,
    };
  }
  if (facts.hasFailed) {
    return {
      icon: 'cloud-off-outline',
      title: 'The server cannot be reached',
      message: `${pendingText} Polelux keeps trying.`,
    };
  }
  if (facts.refusedCount > 0) {
    return {
      tone: 'error',
      icon: 'cloud-alert-outline',
      title: `${formatChangeCount(facts.refusedCount)} refused`,
      message: 'Kept on this phone. Only a record’s owner can change it.',
    };
  }
  if (facts.pendingCount > 0) {
    return {
      icon: 'cloud-upload-outline',
      title: 'Not synced yet',
      message: pendingText,
    };
  }
  return {
    tone: 'success',
    icon: 'cloud-check-outline',
    title: 'Everything is synced',
    message: pendingText,
  };
};

const SyncStatus = () => {
  const dispatch = useDispatch();
  const facts = useSelector(selectSyncFacts, shallowEqual);
  return (
    <>
      <Banner
        {...describeSync(facts)}
        actions={[
          {
            title: 'Sync now',
            isDisabled: !facts.isOnline || facts.isSyncing,
            onPress: () => dispatch(syncNow()),
          },
        ]}
      />
      {facts.invalidCount > 0 && (
        <Banner
          title={`Shared records that could not be read: ${facts.invalidCount}`}
          message="The others have loaded. Update Polelux, or tell your operator."
        />
      )}
    </>
  );
};

export default SyncStatus;
