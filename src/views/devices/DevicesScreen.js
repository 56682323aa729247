import {useIsFocused} from '@react-navigation/native';
import {useDeferredValue, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {
  DEMO_DEVICE_ID,
  addDemoDevice,
} from '../../redux/actions/deviceListActions';
import {
  selectDeviceById,
  selectDevices,
} from '../../redux/reducers/deviceReducer';
import Button from '../components/Button';
import ButtonRow from '../components/ButtonRow';
import Content from '../components/Content';
import Footer from '../components/Footer';
import Header from '../components/Header';
import LampIllustration from '../components/LampIllustration';
import Screen from '../components/Screen';
import StateView from '../components/StateView';
import {useBackButton} from '../components/useBackButton';
import DeviceList from './DeviceList';
import DevicesMenu from './DevicesMenu';
import SearchBar from './SearchBar';

const DevicesScreen = ({navigation}) => {
  const dispatch = useDispatch();
  const hasDevices = useSelector((state) => selectDevices(state).length > 0);
  const hasDemo = useSelector(
    (state) => selectDeviceById(state, DEMO_DEVICE_ID) !== null,
  );
  // Null while the search bar is closed.
  const [query, setQuery] = useState(null);
  // The typed letter appears first; the list follows in an interruptible render.
  const listQuery = useDeferredValue(query ?? '');
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isSearching = hasDevices && query !== null;
  const isFocused = useIsFocused();
  useBackButton(() => setQuery(null), isSearching && isFocused);

  const headerActions = [
    hasDevices && {
      icon: isSearching ? 'close' : 'magnify',
      label: isSearching ? 'Close search' : 'Search',
      onPress: () => setQuery(isSearching ? null : ''),
    },
    {
      icon: 'history',
      label: 'History',
      onPress: () => navigation.navigate('History'),
    },
    {icon: 'dots-vertical', label: 'More', onPress: () => setIsMenuOpen(true)},
  ].filter(Boolean);

  const scanButton = (
    <Button
      title="Scan QR"
      icon="qrcode-scan"
      onPress={() => navigation.navigate('Scan')}
    />
  );
  const addDemoButton = !hasDemo && (
    <Button
      title="Add demo"
      icon="plus"
      variant="secondary"
      onPress={() => dispatch(addDemoDevice())}
    />
  );

  return (
    <Screen>
      <Header title="Devices" leading="none" actions={headerActions}>
        {isSearching && <SearchBar query={query} onChange={setQuery} />}
      </Header>
      {hasDevices ? (
        <>
          <DeviceList query={listQuery} />
          {!isSearching && (
            <Footer isPlain>
              <ButtonRow>
                {addDemoButton}
                {scanButton}
              </ButtonRow>
            </Footer>
          )}
        </>
      ) : (
        <>
          <Content>
            <StateView
              illustration={<LampIllustration />}
              message="No devices yet — scan a controller's QR code or add the demo"
            />
          </Content>
          <Footer isPlain>
            {scanButton}
            {addDemoButton}
          </Footer>
        </>
      )}
      {isMenuOpen && <DevicesMenu onClose={() => setIsMenuOpen(false)} />}
    </Screen>
  );
};

export default DevicesScreen;
