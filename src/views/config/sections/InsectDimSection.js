import {
  PERMANENT_INSECT_DIM_FIRMWARE,
  getCctRange,
  supportsPermanentInsectDim,
} from '../../../lighting/capabilities';
import {LIMITS} from '../../../lighting/configSchema';
import {INSECT_DIM_MODE_LABELS} from '../../../lighting/sectionRows';
import {formatCct} from '../../../lighting/valueText';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import ChoiceField from '../../components/ChoiceField';
import Hint from '../../components/Hint';
import SliderField from '../../components/SliderField';
import SwitchField from '../../components/SwitchField';

const MODE_HINTS = {
  startOnly: 'The temperature is checked once, at power-on.',
  permanent: 'The temperature is checked all the time.',
};

const InsectDimSection = ({device, config, getFieldProps}) => {
  const {enabled, mode} = config.insectDim;
  const isPermanentSupported = supportsPermanentInsectDim(device.firmware);
  const modeOptions = Object.entries(INSECT_DIM_MODE_LABELS).map(
    ([value, label]) => ({
      value,
      label,
      isDisabled: value === 'permanent' && !isPermanentSupported,
    }),
  );
  return (
    <>
      <Card>
        <SwitchField
          label="Insect-friendly dimming"
          hint={`At or below a temperature limit, the lamp shows its warmest colour (${formatCct(getCctRange(device).min)}).`}
          {...getFieldProps('insectDim.enabled')}
        />
      </Card>
      {enabled && (
        <Card>
          <SliderField
            label="Temperature limit"
            unit="°C"
            range={LIMITS.limitC}
            {...getFieldProps('insectDim.limitC')}
          />
          <Hint>Above this limit, the lamp keeps its set colour.</Hint>
        </Card>
      )}
      <Card>
        <ChoiceField
          label="Mode"
          hint={MODE_HINTS[mode]}
          options={modeOptions}
          {...getFieldProps('insectDim.mode')}
        />
        {!isPermanentSupported && (
          <Banner
            tone="neutral"
            message={`Permanent needs firmware ${PERMANENT_INSECT_DIM_FIRMWARE} or later. This controller has ${device.firmware}.`}
          />
        )}
      </Card>
    </>
  );
};

export default InsectDimSection;
