import moment from 'moment';
import {useDeferredValue, useMemo, useState} from 'react';
import {useSelector} from 'react-redux';

import {selectMatchingDevices} from '../../redux/reducers/deviceReducer';
import RowList from '../components/RowList';
import StateView from '../components/StateView';
import {useNow} from '../components/useNow';
import DeviceMenu from '../device/DeviceMenu';
import DeviceRow from './DeviceRow';

const groupByDay = (devices, now) => {
  const startOfToday = moment(now).startOf('day').valueOf();
  const isToday = (device) => device.lastConnectedAt >= startOfToday;
  const isNew = (device) => device.lastConnectedAt === null;
  return [
    {key: 'new', title: 'Not connected yet', data: devices.filter(isNew)},
    {key: 'today', title: 'Today', data: devices.filter(isToday)},
    {
      key: 'earlier',
      title: 'Earlier',
      data: devices.filter((device) => !isNew(device) && !isToday(device)),
    },
  ].filter((section) => section.data.length > 0);
};

const DeviceList = ({query}) => {
  const deferredQuery = useDeferredValue(query);
  const devices = useSelector((state) =>
    selectMatchingDevices(state, deferredQuery),
  );
  const now = useNow();
  const sections = useMemo(() => groupByDay(devices, now), [devices, now]);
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

export default DeviceList;
