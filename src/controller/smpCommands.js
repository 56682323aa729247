export const GROUPS = {os: 0, image: 1, lighting: 64};

export const COMMANDS = {
  datetime: {group: GROUPS.os, command: 4},
  reset: {group: GROUPS.os, command: 5},
  parameters: {group: GROUPS.os, command: 6},
  imageState: {group: GROUPS.image, command: 0},
  imageUpload: {group: GROUPS.image, command: 1},
  imageErase: {group: GROUPS.image, command: 5},
  challenge: {group: GROUPS.lighting, command: 0},
  unlock: {group: GROUPS.lighting, command: 1},
  info: {group: GROUPS.lighting, command: 2},
  config: {group: GROUPS.lighting, command: 3},
  status: {group: GROUPS.lighting, command: 4},
  override: {group: GROUPS.lighting, command: 5},
  startTimers: {group: GROUPS.lighting, command: 6},
  location: {group: GROUPS.lighting, command: 7},
  utcOffsets: {group: GROUPS.lighting, command: 8},
  identify: {group: GROUPS.lighting, command: 9},
};

/** SMP's general result codes, sent as `{rc}`. */
export const RESULT_CODES = {
  unknown: 1,
  invalid: 3,
  badState: 6,
  unsupported: 8,
  accessDenied: 11,
};
