export const EDITED_BADGE = {label: 'Edited'};
export const INVALID_BADGE = {label: 'Invalid', tone: 'error'};
