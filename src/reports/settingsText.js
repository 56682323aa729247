import {SECTIONS, summarizeSection} from '../lighting/configText';
import {listSectionRows} from '../lighting/sectionRows';

const describeEveryRow = (key, config) => {
  const [switchRow, ...rows] = listSectionRows(key, config);
  const details = rows
    .filter(({isInUse}) => isInUse)
    .map(({label, value}) => `${label.toLowerCase()} ${value}`);
  return [[switchRow.value, ...details].join(' · ')];
};

const describeSection = (key, config) => {
  if (key === 'timers') {
    return listSectionRows(key, config).map(({value}) => value);
  }
  // The one-line summaries of these two leave out fades and colours.
  return key === 'sensor' || key === 'pst'
    ? describeEveryRow(key, config)
    : [summarizeSection(key, config)];
};

/** Returns `[{title, lines}]` with every setting in use, in SECTIONS order. */
export const describeSettings = (config) =>
  SECTIONS.map(({key, title}) => ({
    title,
    lines: describeSection(key, config),
  }));

/**
 * Returns a function from a config or null to one text per section. It
 * describes each config object once, since a street shares a few.
 */
export const createSettingsFormatter = () => {
  const textsByConfig = new Map([[null, SECTIONS.map(() => null)]]);
  return (config) => {
    if (!textsByConfig.has(config)) {
      textsByConfig.set(
        config,
        describeSettings(config).map(({lines}) => lines.join(' | ')),
      );
    }
    return textsByConfig.get(config);
  };
};
