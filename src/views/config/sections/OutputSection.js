import {LIMITS} from '../../../lighting/configSchema';
import Card from '../../components/Card';
import ChoiceField from '../../components/ChoiceField';
import StepperField from '../../components/StepperField';
import SwitchField from '../../components/SwitchField';

const OUTPUT_OPTIONS = [
  {value: 'PWM', label: 'PWM'},
  {value: 'DALI', label: 'DALI'},
];
const ADDRESSING_OPTIONS = [
  {value: 'broadcast', label: 'Broadcast'},
  {value: 'single', label: 'Single address'},
];

const OutputSection = ({config, getFieldProps}) => {
  const addressProps = getFieldProps('daliAddress');
  const isBroadcast = config.daliAddress === null;

  const handleAddressingChange = (addressing) =>
    addressProps.onChange(
      addressing === 'broadcast'
        ? null
        : (config.daliAddress ?? LIMITS.daliAddress.min),
    );

  return (
    <>
      <Card>
        <ChoiceField
          label="Output mode"
          hint="Must match how the LED driver is wired, or the lamp will not follow."
          options={OUTPUT_OPTIONS}
          {...getFieldProps('output')}
        />
      </Card>
      {config.output === 'DALI' && (
        <>
          <Card>
            <ChoiceField
              label="DALI addressing"
              hint={isBroadcast && 'Every driver on the bus follows.'}
              options={ADDRESSING_OPTIONS}
              value={isBroadcast ? 'broadcast' : 'single'}
              onChange={handleAddressingChange}
            />
            {!isBroadcast && (
              <StepperField
                label="Address"
                range={LIMITS.daliAddress}
                {...addressProps}
              />
            )}
          </Card>
          <Card>
            <SwitchField
              label="Tunable white (DT8)"
              hint="For drivers that can change colour temperature. Insect-friendly dimming needs it."
              {...getFieldProps('dt8')}
            />
          </Card>
        </>
      )}
    </>
  );
};

export default OutputSection;
