import {countPoles} from '../../lighting/batchRules';

/** Returns "6 saved · 1 needs attention · 2 skipped". */
export const summarizePoles = (poles) => {
  const failedCount = countPoles(poles, 'failed');
  const skippedCount = countPoles(poles, 'skipped');
  return [
    `${countPoles(poles, 'saved')} saved`,
    failedCount > 0 &&
      `${failedCount} ${failedCount === 1 ? 'needs' : 'need'} attention`,
    skippedCount > 0 && `${skippedCount} skipped`,
  ]
    .filter(Boolean)
    .join(' · ');
};

export const getBatchTitle = ({streetName, profileName}) =>
  streetName ?? profileName;
