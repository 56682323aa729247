import {useCallback, useEffect, useEffectEvent, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {getDeviceId} from '../../controller/controllerCode';
import {connectDevice} from '../../redux/actions/connectionActions';
import {replaceController} from '../../redux/actions/replacementActions';
import {
  selectConnection,
  selectConnectionPhase,
  selectNeedsAppUpdate,
} from '../../redux/reducers/connectionReducer';
import Content from '../components/Content';
import Header from '../components/Header';
import LeaveWarning from '../components/LeaveWarning';
import Screen from '../components/Screen';
import StateView from '../components/StateView';
import {useConnectOnMount} from '../device/useConnectOnMount';
import {useOpenDevice} from '../device/useOpenDevice';
import ReplacementFailure from './ReplacementFailure';
import ReplacementReview from './ReplacementReview';

const selectLinkErrorCode = (state, deviceId) => {
  if (selectNeedsAppUpdate(state, deviceId)) {
    return 'unsupportedConfigVersion';
  }
  const errorCodesByPhase = {
    failed: selectConnection(state).errorCode,
    lost: 'disconnected',
  };
  return errorCodesByPhase[selectConnectionPhase(state, deviceId)] ?? null;
};

const ReplacementReviewScreen = ({route}) => {
  const {oldDeviceId, source, serial, labelKey} = route.params;
  const newDeviceId = getDeviceId(serial);
  const dispatch = useDispatch();
  const openDevice = useOpenDevice();
  const phase = useSelector((state) =>
    selectConnectionPhase(state, newDeviceId),
  );
  const linkErrorCode = useSelector((state) =>
    selectLinkErrorCode(state, newDeviceId),
  );
  // 'idle', 'writing', 'failed' (with `errorCode`) or 'done'
  const [write, setWrite] = useState({phase: 'idle'});

  const connect = useCallback(() => {
    setWrite({phase: 'idle'});
    dispatch(connectDevice({serial, key: labelKey}));
  }, [dispatch, serial, labelKey]);
  useConnectOnMount(connect);

  // In an effect, so that the LeaveWarning is inactive by then.
  const openNewDevice = useEffectEvent(() => openDevice({serial}));
  useEffect(() => {
    if (write.phase === 'done') {
      openNewDevice();
    }
  }, [write.phase]);

  const handleWrite = async () => {
    setWrite({phase: 'writing'});
    const {errorCode} = await dispatch(
      replaceController({
        oldDeviceId,
        newDeviceId,
        sourceConfig: source.config,
      }),
    );
    setWrite({phase: errorCode === null ? 'done' : 'failed', errorCode});
  };

  const renderBody = () => {
    if (write.phase === 'writing' || write.phase === 'done') {
      return (
        <Content>
          <StateView
            isLoading
            title="Writing and reading back"
            message="Stay near the luminaire."
          />
        </Content>
      );
    }
    if (write.phase === 'failed' || linkErrorCode !== null) {
      return (
        <ReplacementFailure
          errorCode={write.errorCode ?? linkErrorCode}
          isWriteFailure={write.phase === 'failed'}
          onRetry={connect}
        />
      );
    }
    return phase === 'connected' ? (
      <ReplacementReview
        oldDeviceId={oldDeviceId}
        newDeviceId={newDeviceId}
        source={source}
        onWrite={handleWrite}
      />
    ) : (
      <Content>
        <StateView
          isLoading
          title="Connecting"
          message="Nothing is written until you confirm."
        />
      </Content>
    );
  };

  return (
    <Screen>
      <Header title="New controller" subtitle={serial} />
      {renderBody()}
      <LeaveWarning
        isActive={write.phase === 'writing'}
        title="The write is still running"
        message="If you leave now, you will not see whether it was saved."
        confirmTitle="Leave"
        cancelTitle="Wait"
      />
    </Screen>
  );
};

export default ReplacementReviewScreen;
