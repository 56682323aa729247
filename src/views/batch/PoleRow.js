import {memo} from 'react';

import ListRow from '../components/ListRow';

const BADGES = {
  pending: {label: 'Working', tone: 'neutral'},
  saved: {label: 'Saved', tone: 'success'},
  failed: {label: 'Not saved', tone: 'error'},
  skipped: {label: 'Skipped', tone: 'warning'},
};
const RETRY_BADGE = {label: 'Retry', tone: 'error'};

const describePole = ({result, serial, name, fix, message, note}) => {
  if (result === 'failed' || result === 'skipped') {
    return result === 'skipped' ? note : message;
  }
  return [
    name !== serial && serial,
    result === 'saved' && fix === null && 'No position',
  ]
    .filter(Boolean)
    .join(' · ');
};

/** Without `onOpen(poleId)` the row is read-only, as in a finished batch. */
const PoleRow = ({pole, onOpen}) => (
  <ListRow
    icon="post-lamp"
    title={pole.name}
    subtitle={describePole(pole)}
    badge={
      onOpen && pole.result === 'failed' ? RETRY_BADGE : BADGES[pole.result]
    }
    onPress={onOpen && (() => onOpen(pole.id))}
  />
);

export default memo(PoleRow);
