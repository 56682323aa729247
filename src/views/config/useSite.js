import moment from 'moment';
import {useMemo} from 'react';

import {createSite} from '../../lighting/site';
import {getDeviceLocation} from '../../redux/reducers/deviceReducer';
import {useServices} from '../ServicesContext';
import {useNow} from '../components/useNow';

export const DATE_FORMAT = 'YYYY-MM-DD';

export const useToday = () => moment(useNow()).format(DATE_FORMAT);

/** The device's sun times and UTC offsets, valid from `date` on. */
export const useSite = ({lat, lon}, date) => {
  const {clock} = useServices();
  return useMemo(
    () => createSite({location: getDeviceLocation({lat, lon}), clock, date}),
    [lat, lon, clock, date],
  );
};
