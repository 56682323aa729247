/** Badge props for each `syncState` that needs a mark. */
export const SYNC_BADGES = {
  pending: {label: 'Not synced', tone: 'warning'},
  refused: {label: 'Refused', tone: 'error'},
};

export const formatChangeCount = (count) =>
  count === 1 ? '1 change' : `${count} changes`;
