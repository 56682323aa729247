import {MINUTE_MS} from '../lighting/calendar';
import {SECTIONS} from '../lighting/configText';
import {KIND_LABELS} from '../lighting/infoSchema';
import {formatCsv} from './csv';
import {RESULT_LABELS, roundCoordinate} from './luminaire';
import {createSettingsFormatter} from './settingsText';

// Excel would convert "007", "12-3" or "1E5" to a number or a date.
const NUMBER_LIKE_PATTERN = /^\s*\d[\d\s.,:/%E+-]*$/i;

const keepAsText = (text) =>
  NUMBER_LIKE_PATTERN.test(text) ? `'${text}` : text;

// 'YYYY-MM-DD HH:mm', which Excel reads in any locale. Faster than moment.
const formatLocalTime = (time) =>
  new Date(time - new Date(time).getTimezoneOffset() * MINUTE_MS)
    .toISOString()
    .slice(0, 16)
    .replace('T', ' ');

const COLUMNS = {
  Name: ({name}) => keepAsText(name),
  Serial: ({serial}) => keepAsText(serial),
  Result: ({result}) => RESULT_LABELS[result],
  Remarks: ({remarks}) => remarks.join(' '),
  Latitude: ({location}) => location && roundCoordinate(location.lat),
  Longitude: ({location}) => location && roundCoordinate(location.lon),
  Type: ({kind}) => KIND_LABELS[kind],
  'Power (W)': ({powerW}) => powerW,
  // Without the "v", Excel shows 1.80 as 1.8 or as January 1980.
  Firmware: ({firmware}) => firmware && `v${firmware}`,
  Time: ({time}) => time && formatLocalTime(time),
  User: ({userEmail}) => userEmail,
  Profile: ({profileName}) => keepAsText(profileName),
};

export const formatReportCsv = (luminaires, {delimiter}) => {
  const formatSettings = createSettingsFormatter();
  const getters = Object.values(COLUMNS);
  const header = [...Object.keys(COLUMNS), ...SECTIONS.map(({title}) => title)];
  const rows = luminaires.map((luminaire) =>
    getters
      .map((getCell) => getCell(luminaire))
      .concat(formatSettings(luminaire.config))
      .map((cell) => cell ?? ''),
  );
  return formatCsv([header, ...rows], {delimiter});
};
