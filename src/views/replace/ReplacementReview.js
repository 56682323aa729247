import {useMemo} from 'react';
import {useSelector} from 'react-redux';

import {formatLocation} from '../../lighting/location';
import {
  getReplacedName,
  planReplacement,
} from '../../redux/actions/replacementActions';
import {selectControllerConfig} from '../../redux/reducers/configReducer';
import {
  hasCustomName,
  selectDeviceById,
} from '../../redux/reducers/deviceReducer';
import AdaptationPreview from '../config/AdaptationPreview';
import Banner from '../components/Banner';
import Button from '../components/Button';
import Content from '../components/Content';
import FactRow from '../components/FactRow';
import Footer from '../components/Footer';
import Hint from '../components/Hint';
import RowGroup from '../components/RowGroup';
import SectionTitle from '../components/SectionTitle';
import {describeSource} from './sourceText';

/** The body and footer that show what the connected replacement will receive. */
const ReplacementReview = ({oldDeviceId, newDeviceId, source, onWrite}) => {
  const oldDevice = useSelector((state) =>
    selectDeviceById(state, oldDeviceId),
  );
  const newDevice = useSelector((state) =>
    selectDeviceById(state, newDeviceId),
  );
  const currentConfig = useSelector((state) =>
    selectControllerConfig(state, newDeviceId),
  );
  const {name, location, adaptation} = useMemo(
    () =>
      planReplacement({
        oldDevice,
        newDevice,
        sourceConfig: source.config,
        currentConfig,
      }),
    [oldDevice, newDevice, source, currentConfig],
  );

  return (
    <>
      <Content>
        {hasCustomName(newDevice) && newDevice.name !== name && (
          <Banner
            title={`This controller is “${newDevice.name}”`}
            message="Check that you scanned the right label. Its name and settings will be overwritten."
          />
        )}
        {adaptation.limitations.length === 0 && (
          <Banner
            tone="success"
            title="It supports all of the old settings"
            message={`Firmware ${newDevice.firmware} · ${newDevice.powerW} W`}
          />
        )}
        <AdaptationPreview
          device={{...newDevice, ...location}}
          currentConfig={currentConfig}
          adaptation={adaptation}
        />
        <SectionTitle>After the replacement</SectionTitle>
        <RowGroup>
          <FactRow label="Name" value={name} />
          <FactRow
            label="Location"
            value={location ? formatLocation(location) : 'None'}
          />
          <FactRow label="Settings" value={describeSource(source)} />
        </RowGroup>
        <Hint>
          {oldDevice.serial} stays in your list as “{getReplacedName(oldDevice)}
          ” until you remove it. History links the two.
        </Hint>
      </Content>
      <Footer>
        <Button
          title="Write and replace"
          icon="swap-horizontal"
          isDisabled={adaptation.isLocationMissing}
          onPress={onWrite}
        />
      </Footer>
    </>
  );
};

export default ReplacementReview;
