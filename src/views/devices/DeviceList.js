import moment from 'moment';
import {memo, useState} from 'react';
import {useSelector} from 'react-redux';

import {selectDeviceSections} from '../../redux/reducers/deviceReducer';
import RowList from '../components/RowList';
import StateView from '../components/StateView';
import {useNow} from '../components/useNow';
import DeviceMenu from '../device/DeviceMenu';
import DeviceRow from './DeviceRow';

const DeviceList = ({query}) => {
  const now = useNow();
  const startOfToday = moment(now).startOf('day').valueOf();
  const sections = useSelector((state) =>
    selectDeviceSections(state, query, startOfToday),
  );
  // `{deviceId, initialSheet}` while a device's menu is open.
  const [menu, setMenu] = useState(null);

  return (
    <>
      <RowList
        sections={sections}
        extraData={now}
        renderRow={(device) => (
          <DeviceRow device={device} now={now} onOpenMenu={setMenu} />
        )}
        ListEmptyComponent={
          <StateView
            icon="magnify"
            title="No matching device"
            message="Check the spelling, or search for part of the serial."
          />
        }
      />
      {menu && <DeviceMenu {...menu} isInList onClose={() => setMenu(null)} />}
    </>
  );
};

export default memo(DeviceList);
