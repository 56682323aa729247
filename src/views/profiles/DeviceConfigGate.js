import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {loadCachedConfig} from '../../redux/actions/configActions';
import {describeError} from '../../redux/errorText';
import {selectCachedConfig} from '../../redux/reducers/configReducer';
import {selectNeedsAppUpdate} from '../../redux/reducers/connectionReducer';
import Content from '../components/Content';
import StateView from '../components/StateView';

const APP_UPDATE_TEXT = describeError('unsupportedConfigVersion');

/** Renders its children once the device's config is known, or else the reason. */
const DeviceConfigGate = ({deviceId, children}) => {
  const dispatch = useDispatch();
  const cachedConfig = useSelector((state) =>
    selectCachedConfig(state, deviceId),
  );
  const needsAppUpdate = useSelector((state) =>
    selectNeedsAppUpdate(state, deviceId),
  );

  useEffect(() => {
    dispatch(loadCachedConfig(deviceId));
  }, [dispatch, deviceId]);

  if (needsAppUpdate) {
    return (
      <Content>
        <StateView
          icon="cellphone-arrow-down"
          tone="warning"
          title={APP_UPDATE_TEXT.title}
          message={APP_UPDATE_TEXT.advice}
        />
      </Content>
    );
  }
  if (cachedConfig) {
    return children;
  }
  return (
    <Content>
      {cachedConfig === undefined ? (
        <StateView isLoading />
      ) : (
        <StateView
          icon="bluetooth"
          message="Connect to this device to read its settings."
        />
      )}
    </Content>
  );
};

export default DeviceConfigGate;
