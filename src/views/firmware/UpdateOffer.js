import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';

import {
  FAILURE_TITLE,
  describeUpdate,
  explainFirmwareError,
} from '../../redux/actions/firmwareText';
import {selectIsConnected} from '../../redux/reducers/connectionReducer';
import {
  isBatterySufficient,
  selectAvailableRelease,
  selectIsDownloaded,
} from '../../redux/reducers/firmwareReducer';
import {selectIsStaff} from '../../redux/reducers/sessionReducer';
import {selectIsOnline} from '../../redux/reducers/syncReducer';
import Banner from '../components/Banner';
import Button from '../components/Button';
import Content from '../components/Content';
import Footer from '../components/Footer';
import Hint from '../components/Hint';
import ListRow from '../components/ListRow';
import RowGroup from '../components/RowGroup';
import SignInPrompt from '../components/SignInPrompt';
import ReleaseListBanner from './ReleaseListBanner';
import VersionSummary from './VersionSummary';
import {useBattery} from './useBattery';
import {useReleaseRefresh} from './useReleaseRefresh';

/** The Firmware tab while no update is open. `lastUpdate` may be null. */
const UpdateOffer = ({device, lastUpdate}) => {
  const navigation = useNavigation();
  const isStaff = useSelector(selectIsStaff);
  const isConnected = useSelector((state) =>
    selectIsConnected(state, device.id),
  );
  const release = useSelector((state) =>
    isStaff ? selectAvailableRelease(state, device) : null,
  );
  const isFileReachable = useSelector(
    (state) =>
      release !== null &&
      (selectIsOnline(state) || selectIsDownloaded(state, release)),
  );
  const battery = useBattery();
  useReleaseRefresh();

  const isBatteryLow =
    battery !== null && !isBatterySufficient(battery.levelPct);
  const outcome = lastUpdate && describeUpdate(lastUpdate);
  return (
    <>
      <Content>
        {!isStaff && <SignInPrompt purpose="update firmware" />}
        {outcome && (
          <Banner
            tone={outcome.tone}
            title={outcome.title}
            message={outcome.description}
          />
        )}
        {isStaff && <ReleaseListBanner failureTitle={FAILURE_TITLE} />}
        {release !== null && isBatteryLow && (
          <Banner
            icon="battery-alert-variant-outline"
            title={
              battery.levelPct === null
                ? 'Battery level unknown'
                : `Battery at ${battery.levelPct} %`
            }
            message={explainFirmwareError('batteryLow')}
          />
        )}
        <VersionSummary device={device} release={release} />
        {release !== null && (
          <Hint>
            The controller keeps its settings. It restarts once, so the light
            changes for a moment.
          </Hint>
        )}
        <RowGroup>
          <ListRow
            icon="download"
            title="Firmware downloads"
            subtitle="For use without signal"
            onPress={() => navigation.navigate('FirmwareDownloads')}
          />
        </RowGroup>
      </Content>
      <Footer>
        <Button
          title="Update"
          isDisabled={!isConnected || !isFileReachable || isBatteryLow}
          onPress={() =>
            navigation.navigate('FirmwareUpdate', {
              deviceId: device.id,
              release,
            })
          }
        />
      </Footer>
    </>
  );
};

export default UpdateOffer;
