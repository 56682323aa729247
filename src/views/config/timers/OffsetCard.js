import {useState} from 'react';

import {getWeekday, parseDay} from '../../../lighting/calendar';
import {clampToRange} from '../../../lighting/capabilities';
import {LIMITS} from '../../../lighting/configSchema';
import {formatClockTime} from '../../../lighting/nightText';
import {getTimerTime} from '../../../lighting/schedule';
import {formatQuantity, joinParts} from '../../../lighting/valueText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import FigureStepper from '../../components/FigureStepper';
import Sheet from '../../components/Sheet';
import StepperField from '../../components/StepperField';
import {useSite, useToday} from '../useSite';

const STEP_MIN = 5;

const describeDirection = ({mode, offsetMin}) => {
  if (offsetMin === 0) {
    return `at ${mode}`;
  }
  return `${offsetMin < 0 ? 'before' : 'after'} ${mode}`;
};

const describeTimeToday = (timer, {site, date}) => {
  if (site.solarTable === null) {
    return 'needs the device’s location';
  }
  const time = getTimerTime(timer, {site, date});
  if (time === null) {
    return `no ${timer.mode} today`;
  }
  return timer.weekdays.includes(getWeekday(parseDay(date)))
    ? `today at ${formatClockTime(time)}`
    : `would be ${formatClockTime(time)} today`;
};

/** A sun timer's offset in minutes, with the time that it gives today. */
const OffsetCard = ({device, timer, value, error, onChange}) => {
  const date = useToday();
  const site = useSite(device, date);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  const caption = joinParts(
    describeDirection(timer),
    !error && describeTimeToday(timer, {site, date}),
  );

  const handleStep = (direction) => {
    const offsetMin = Number.isFinite(value) ? Math.round(value) : 0;
    onChange(clampToRange(offsetMin + direction * STEP_MIN, LIMITS.offsetMin));
  };

  return (
    <Card>
      <FigureStepper
        label="Offset"
        figure={`${value > 0 ? '+' : ''}${formatQuantity(value, 'min')}`}
        caption={caption}
        stepText={`${STEP_MIN} minutes`}
        error={error}
        onStep={handleStep}
        onEdit={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title={`Offset from ${timer.mode}`}
          message={`A negative offset switches before ${timer.mode}.`}
          onClose={closeSheet}
        >
          <StepperField
            label="Offset"
            unit="min"
            range={LIMITS.offsetMin}
            value={value ?? ''}
            error={error}
            onChange={onChange}
          />
          <Button title="Done" onPress={closeSheet} />
        </Sheet>
      )}
    </Card>
  );
};

export default OffsetCard;
