import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useSelector} from 'react-redux';

import {selectNearbyControllers} from '../../redux/reducers/nearbyReducer';
import MenuSheet from '../components/MenuSheet';
import RowList from '../components/RowList';
import StateView from '../components/StateView';
import NearbyRow from './NearbyRow';
import {useFrozenOnTouch} from './useFrozenOnTouch';

const NearbyList = () => {
  const navigation = useNavigation();
  const [controllers, touchProps] = useFrozenOnTouch(
    useSelector(selectNearbyControllers),
  );
  const [unknownSerial, setUnknownSerial] = useState(null);
  const section = {
    key: 'controllers',
    title: `${controllers.length} in range, strongest signal first`,
    data: controllers,
  };

  const openRoute = (name, params) => {
    setUnknownSerial(null);
    navigation.navigate(name, params);
  };

  return (
    <>
      <RowList
        {...touchProps}
        testID="nearby-list"
        sections={controllers.length > 0 ? [section] : []}
        renderRow={(controller) => (
          <NearbyRow controller={controller} onRequestKey={setUnknownSerial} />
        )}
        ListEmptyComponent={
          <StateView
            isLoading
            title="Looking for controllers"
            message="A controller shows here while it has power and no phone is connected to it. Move closer to the pole."
          />
        }
      />
      {unknownSerial !== null && (
        <MenuSheet
          title={unknownSerial}
          message="This phone has no key for it yet. The key is on the controller’s label."
          items={[
            {
              icon: 'qrcode-scan',
              label: 'Scan the label',
              onPress: () => openRoute('Scan'),
            },
            {
              icon: 'keyboard-outline',
              label: 'Type the key',
              onPress: () => openRoute('EnterCode', {serial: unknownSerial}),
            },
          ]}
          onClose={() => setUnknownSerial(null)}
        />
      )}
    </>
  );
};

export default NearbyList;
