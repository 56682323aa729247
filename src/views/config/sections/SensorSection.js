import {LIMITS} from '../../../lighting/configSchema';
import Card from '../../components/Card';
import StepperField from '../../components/StepperField';
import SwitchField from '../../components/SwitchField';
import LightFields from '../LightFields';

const SensorSection = ({device, config, getFieldProps}) => (
  <>
    <Card>
      <SwitchField
        label="Presence sensor"
        hint="Motion raises the light. It never lowers it."
        {...getFieldProps('sensor.enabled')}
      />
    </Card>
    {config.sensor.enabled && (
      <>
        <Card>
          <LightFields
            device={device}
            config={config}
            levelProps={getFieldProps('sensor.level')}
            colourProps={getFieldProps('sensor.cctK')}
          />
        </Card>
        <Card>
          <StepperField
            label="Hold time"
            hint="Counted from the last motion."
            unit="s"
            range={LIMITS.holdS}
            step={5}
            {...getFieldProps('sensor.holdS')}
          />
          <StepperField
            label="Fade-in"
            unit="s"
            range={LIMITS.fadeS}
            {...getFieldProps('sensor.fadeInS')}
          />
          <StepperField
            label="Fade-out"
            unit="s"
            range={LIMITS.fadeS}
            {...getFieldProps('sensor.fadeOutS')}
          />
        </Card>
      </>
    )}
  </>
);

export default SensorSection;
