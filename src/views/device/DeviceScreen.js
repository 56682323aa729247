import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {loadCachedConfig} from '../../redux/actions/configActions';
import {selectConnectionPhase} from '../../redux/reducers/connectionReducer';
import {selectDeviceById} from '../../redux/reducers/deviceReducer';
import {describeIdentity} from '../components/deviceText';
import Header from '../components/Header';
import Screen from '../components/Screen';
import ConfigTab from '../config/ConfigTab';
import FirmwareTab from '../firmware/FirmwareTab';
import LiveTab from '../live/LiveTab';
import OverviewTab from '../overview/OverviewTab';
import DeviceMenu from './DeviceMenu';
import DeviceTabBar from './DeviceTabBar';
import LinkBar from './LinkBar';
import LocationOffer from './LocationOffer';
import {useOverrideRelease} from './useOverrideRelease';

const TABS = {
  Live: LiveTab,
  Config: ConfigTab,
  Overview: OverviewTab,
  Firmware: FirmwareTab,
};

const PHASE_LABELS = {
  connected: 'Connected',
  connecting: 'Connecting',
  lost: 'Not connected',
  failed: 'Not connected',
  idle: 'Not connected',
};

const DeviceScreen = ({navigation, route}) => {
  const {deviceId, tab = 'Live'} = route.params;
  const dispatch = useDispatch();
  const device = useSelector((state) => selectDeviceById(state, deviceId));
  const phase = useSelector((state) => selectConnectionPhase(state, deviceId));
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  useOverrideRelease();

  useEffect(() => {
    dispatch(loadCachedConfig(deviceId));
  }, [dispatch, deviceId]);

  // The device can be removed while this screen is still sliding out.
  if (device === null) {
    return null;
  }

  const Tab = TABS[tab];
  return (
    <Screen>
      <Header
        title={device.name}
        subtitle={`${describeIdentity(device)} · ${PHASE_LABELS[phase]}`}
        actions={[
          {
            icon: 'dots-vertical',
            label: 'More',
            onPress: () => setIsMenuOpen(true),
          },
        ]}
      >
        <DeviceTabBar
          tabs={Object.keys(TABS)}
          selectedTab={tab}
          onSelect={(newTab) => navigation.setParams({tab: newTab})}
        />
      </Header>
      <LinkBar device={device} />
      <Tab device={device} />
      <LocationOffer deviceId={deviceId} />
      {isMenuOpen && (
        <DeviceMenu deviceId={deviceId} onClose={() => setIsMenuOpen(false)} />
      )}
    </Screen>
  );
};

export default DeviceScreen;
