import {GATE_LABELS} from '../../../lighting/sectionRows';
import {getDeviceLocation} from '../../../redux/reducers/deviceReducer';
import Card from '../../components/Card';
import Hint from '../../components/Hint';
import SwitchField from '../../components/SwitchField';
import LocationPrompt from '../LocationPrompt';
import NightPreview from '../preview/NightPreview';

const GATE_HINTS = {
  sensor: 'Motion is ignored by day.',
  timers: 'Timers give no light by day.',
  pst: 'The steps are ignored by day.',
  idle: 'No light at power-on by day.',
};

const DaylightGateSection = ({device, getFieldProps}) => (
  <>
    {getDeviceLocation(device) === null && (
      <LocationPrompt
        deviceId={device.id}
        tone={getFieldProps('daylightGate').error ? 'error' : 'neutral'}
      />
    )}
    <Card>
      <Hint>
        Choose what must not switch the light on between sunrise and sunset.
      </Hint>
      {Object.entries(GATE_LABELS).map(([key, label]) => (
        <SwitchField
          key={key}
          label={label}
          hint={GATE_HINTS[key]}
          {...getFieldProps(`daylightGate.${key}`)}
        />
      ))}
    </Card>
    <NightPreview deviceId={device.id} />
  </>
);

export default DaylightGateSection;
