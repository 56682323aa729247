import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {clampToRange, getCctRange} from '../../lighting/capabilities';
import {LIMITS} from '../../lighting/configSchema';
import {identifyLamp, setOverride} from '../../redux/actions/commandActions';
import {selectOverride} from '../../redux/reducers/connectionReducer';
import {selectStatus} from '../../redux/reducers/statusReducer';
import BrightnessField from '../components/BrightnessField';
import Button from '../components/Button';
import Card from '../components/Card';
import ChoiceGroup from '../components/ChoiceGroup';
import ColourField from '../components/ColourField';
import StepperField from '../components/StepperField';

const PRESETS = [0, 25, 50, 75, 100].map((level) => ({
  value: level,
  label: `${level}`,
  accessibilityLabel: `${level} %`,
}));

const getRangeError = (value, {min, max}, unit) =>
  typeof value === 'number' && value >= min && value <= max
    ? null
    : `Enter ${min} to ${max} ${unit}`;

const LiveControls = ({device, hasColour}) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const cctRange = getCctRange(device);
  const override = useSelector(selectOverride);
  // Until the user takes over, the sliders follow the lamp.
  const level = useSelector((state) =>
    Math.round(override?.level ?? selectStatus(state)?.outputPct ?? 0),
  );
  const cctK = useSelector((state) =>
    clampToRange(
      Math.round(override?.cctK ?? selectStatus(state)?.cctK ?? 0),
      cctRange,
    ),
  );
  const [fadeS, setFadeS] = useState(1);
  // A typed value is sent when it is submitted: "100" passes through "1".
  const [typed, setTyped] = useState({});

  const errors = {
    level: getRangeError(typed.level ?? level, LIMITS.level, '%'),
    cctK: getRangeError(typed.cctK ?? cctK, cctRange, 'K'),
    fadeS: getRangeError(fadeS, LIMITS.fadeS, 's'),
  };

  const sendOverride = (changes) => {
    setTyped({});
    // A touch that ends after the screen was left must not set an override.
    if (errors.fadeS === null && navigation.isFocused()) {
      dispatch(setOverride({level, cctK, fadeS, ...changes}));
    }
  };

  const getFieldProps = (name, value) => ({
    value: typed[name] ?? value,
    error: errors[name] ?? (errors.fadeS && 'Correct the fade time first'),
    onType: (typedValue) => setTyped({[name]: typedValue}),
    onBlur: () => setTyped({}),
    onSubmit: () => {
      if (typed[name] !== undefined && errors[name] === null) {
        sendOverride({[name]: Math.round(typed[name])});
      }
    },
    onDrag: (newValue) => sendOverride({[name]: newValue}),
    onChange: (newValue) => sendOverride({[name]: newValue}),
  });

  return (
    <>
      <Card>
        <BrightnessField {...getFieldProps('level', level)} />
        <ChoiceGroup
          label="Brightness presets"
          options={PRESETS}
          value={override?.level}
          onSelect={(preset) => sendOverride({level: preset})}
        />
      </Card>
      {hasColour && (
        <Card>
          <ColourField info={device} {...getFieldProps('cctK', cctK)} />
        </Card>
      )}
      <Card>
        <StepperField
          label="Fade time"
          unit="s"
          range={LIMITS.fadeS}
          value={fadeS}
          error={errors.fadeS}
          onChange={setFadeS}
        />
      </Card>
      <Button
        title="Identify"
        icon="lightbulb-on-outline"
        variant="secondary"
        onPress={() => dispatch(identifyLamp())}
      />
    </>
  );
};

export default LiveControls;
