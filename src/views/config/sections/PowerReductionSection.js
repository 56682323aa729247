import {LIMITS} from '../../../lighting/configSchema';
import {STAGE_LABELS} from '../../../lighting/sectionRows';
import Card from '../../components/Card';
import ChoiceField from '../../components/ChoiceField';
import StepperField from '../../components/StepperField';
import LightFields from '../LightFields';

const STAGE_OPTIONS = STAGE_LABELS.map((label, value) => ({value, label}));

const PowerReductionSection = ({device, config, getFieldProps}) => {
  const {stages} = config.pst;

  const renderLightFields = (step) => (
    <LightFields
      device={device}
      config={config}
      levelProps={{
        label: `Step ${step} brightness`,
        ...getFieldProps(`pst.level${step}`),
      }}
      colourProps={{
        label: `Step ${step} colour`,
        ...getFieldProps(`pst.cct${step}K`),
      }}
    />
  );

  return (
    <>
      <Card>
        <ChoiceField
          label="Steps"
          hint="Dims the lamp while the control phase is active. A step never raises the light."
          options={STAGE_OPTIONS}
          {...getFieldProps('pst.stages')}
        />
      </Card>
      {stages >= 1 && <Card>{renderLightFields(1)}</Card>}
      {stages >= 2 && (
        <Card>
          <StepperField
            label="Step delay"
            hint="From step 1 to step 2."
            unit="min"
            range={LIMITS.delayMin}
            step={10}
            {...getFieldProps('pst.delayMin')}
          />
          {renderLightFields(2)}
        </Card>
      )}
      {stages >= 1 && (
        <Card>
          <StepperField
            label="Fade time"
            unit="s"
            range={LIMITS.fadeS}
            {...getFieldProps('pst.fadeS')}
          />
        </Card>
      )}
    </>
  );
};

export default PowerReductionSection;
