import {isSunTimer} from '../../../lighting/capabilities';
import {changeTimerMode} from '../../../lighting/defaultConfig';
import Card from '../../components/Card';
import ChoiceGroup from '../../components/ChoiceGroup';
import SwitchField from '../../components/SwitchField';
import LightFields from '../LightFields';
import {useToday} from '../useSite';
import DateCard from './DateCard';
import OffsetCard from './OffsetCard';
import TimeCard from './TimeCard';
import WeekdayCard from './WeekdayCard';

const MODE_OPTIONS = [
  {value: 'weekday', label: 'Weekday'},
  {value: 'date', label: 'Date'},
  {value: 'sunrise', label: 'Sunrise'},
  {value: 'sunset', label: 'Sunset'},
];

/** `errors` holds messages by field name. `onChange` receives the whole timer. */
const TimerForm = ({device, config, timer, errors, onChange}) => {
  const today = useToday();
  const getFieldProps = (field) => ({
    value: timer[field],
    error: errors[field],
    onChange: (value) => onChange({...timer, [field]: value}),
  });

  return (
    <>
      <ChoiceGroup
        label="Timer mode"
        options={MODE_OPTIONS}
        value={timer.mode}
        onSelect={(mode) => onChange(changeTimerMode(timer, mode, today))}
      />
      {isSunTimer(timer) ? (
        <OffsetCard
          device={device}
          timer={timer}
          {...getFieldProps('offsetMin')}
        />
      ) : (
        <TimeCard {...getFieldProps('time')} />
      )}
      {timer.mode === 'date' ? (
        <DateCard {...getFieldProps('date')} />
      ) : (
        <WeekdayCard {...getFieldProps('weekdays')} />
      )}
      <Card>
        <LightFields
          device={device}
          config={config}
          levelProps={getFieldProps('level')}
          colourProps={getFieldProps('cctK')}
        />
      </Card>
      <Card>
        <SwitchField label="Timer is on" {...getFieldProps('enabled')} />
      </Card>
    </>
  );
};

export default TimerForm;
