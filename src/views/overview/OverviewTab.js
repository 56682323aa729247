import {useSelector} from 'react-redux';

import {summarizeSection} from '../../lighting/configText';
import {INPUT_LABELS, KIND_LABELS} from '../../lighting/infoSchema';
import {selectReadableConfig} from '../../redux/reducers/configReducer';
import ConfigSummary from '../components/ConfigSummary';
import Content from '../components/Content';
import FactRow from '../components/FactRow';
import RowGroup from '../components/RowGroup';
import SectionTitle from '../components/SectionTitle';
import DeviceAlerts from '../device/DeviceAlerts';
import InstallationSection from './InstallationSection';

const describeInputs = (inputs) =>
  inputs.length === 0
    ? 'None'
    : inputs.map((input) => INPUT_LABELS[input]).join(', ');

const OverviewTab = ({device}) => {
  const config = useSelector((state) => selectReadableConfig(state, device.id));
  return (
    <Content>
      <DeviceAlerts device={device} />
      <InstallationSection device={device} />
      <SectionTitle>Hardware</SectionTitle>
      <RowGroup>
        <FactRow label="Type" value={KIND_LABELS[device.kind]} />
        <FactRow label="Serial number" value={device.serial} />
        <FactRow label="Firmware" value={device.firmware} />
        <FactRow label="Power" value={`${device.powerW} W`} />
        <FactRow label="Channel" value={`${device.channel}`} />
        {config && (
          <FactRow label="Output" value={summarizeSection('output', config)} />
        )}
        <FactRow label="Inputs" value={describeInputs(device.inputs)} />
      </RowGroup>
      {config && <ConfigSummary config={config} />}
    </Content>
  );
};

export default OverviewTab;
