import {
  hasTunableWhite,
  supportsPermanentInsectDim,
} from '../lighting/capabilities';

export const THERMAL_LIMIT_PCT = 30;
const THERMAL_HYSTERESIS_C = 5;

/** The limit starts above `maxC` and ends 5 °C below it. */
export const isThermalLimitActive = ({config, tempC, wasActive}) => {
  const {ntcEnabled, maxC} = config.temp;
  return ntcEnabled && tempC > (wasActive ? maxC - THERMAL_HYSTERESIS_C : maxC);
};

/** Firmware without permanent mode checks at power-on only. */
export const isInsectDimDue = ({config, info, tempC, powerOnTempC}) => {
  const {enabled, mode, limitC} = config.insectDim;
  const isPermanent =
    mode === 'permanent' && supportsPermanentInsectDim(info.firmware);
  return (
    enabled &&
    hasTunableWhite(config) &&
    (isPermanent ? tempC : powerOnTempC) <= limitC
  );
};
