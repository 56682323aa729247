/** The mark of each `syncState` that needs one. */
export const SYNC_MARKS = {
  pending: {label: 'Not synced', tone: 'warning', icon: 'cloud-upload-outline'},
  refused: {label: 'Refused', tone: 'error', icon: 'cloud-alert-outline'},
};
