import {useSelector} from 'react-redux';

import {describeError} from '../../redux/errorText';
import {
  selectCachedConfig,
  selectHasDraftConflict,
} from '../../redux/reducers/configReducer';
import {selectNeedsAppUpdate} from '../../redux/reducers/connectionReducer';
import Content from '../components/Content';
import StateView from '../components/StateView';
import DeviceAlerts from '../device/DeviceAlerts';
import ConfigFooter from './ConfigFooter';
import ConflictBanner from './ConflictBanner';
import SectionRows from './SectionRows';
import NightPreview from './preview/NightPreview';

// Returns the props of the StateView that replaces the settings, or null.
const getBlockingState = ({needsAppUpdate, cachedConfig}) => {
  if (needsAppUpdate) {
    const {title, advice} = describeError('unsupportedConfigVersion');
    return {
      icon: 'cellphone-arrow-down',
      tone: 'warning',
      title,
      message: `${advice} They stay unchanged.`,
    };
  }
  if (cachedConfig === undefined) {
    return {isLoading: true, message: 'Loading the settings'};
  }
  if (cachedConfig === null) {
    return {
      icon: 'tune',
      title: 'Settings not read yet',
      message: 'Connect once to read them. Then you can edit them anywhere.',
    };
  }
  return null;
};

const ConfigTab = ({device}) => {
  const cachedConfig = useSelector((state) =>
    selectCachedConfig(state, device.id),
  );
  const needsAppUpdate = useSelector((state) =>
    selectNeedsAppUpdate(state, device.id),
  );
  const hasConflict = useSelector((state) =>
    selectHasDraftConflict(state, device.id),
  );
  const blockingState = getBlockingState({needsAppUpdate, cachedConfig});
  if (blockingState !== null) {
    return (
      <Content>
        <StateView {...blockingState} />
      </Content>
    );
  }

  return (
    <>
      {/* The key resets the scroll position, so that a new conflict is in view. */}
      <Content key={String(hasConflict)}>
        <ConflictBanner deviceId={device.id} />
        <DeviceAlerts device={device} />
        <NightPreview deviceId={device.id} />
        <SectionRows deviceId={device.id} />
      </Content>
      <ConfigFooter deviceId={device.id} />
    </>
  );
};

export default ConfigTab;
