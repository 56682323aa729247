import {
  datetimeSchema,
  formatDatetime,
  parseDatetime,
} from '../controller/lightingMessages';
import {COMMANDS, GROUPS} from '../controller/smpCommands';

const RC_CLOCK_NOT_SET = 4;

/** The command table of SMP group 0. */
export const createOsGroup = ({hardware, bufferSize, bufferCount}) => [
  {
    ...COMMANDS.datetime,
    schema: datetimeSchema,
    read: () =>
      hardware.getState().clockOffsetMs === null
        ? {err: {group: GROUPS.os, rc: RC_CLOCK_NOT_SET}}
        : {datetime: formatDatetime(hardware.controllerClock.getTime())},
    write: async ({datetime}) => {
      // A clock in time-lapse would be wrong again at once.
      hardware.controllerClock.setTimeScale(1);
      await hardware.setTime(parseDatetime(datetime));
    },
  },
  {
    ...COMMANDS.reset,
    write: (payload, session) => {
      session.isResetRequested = true;
    },
  },
  {
    ...COMMANDS.parameters,
    isPublic: true,
    read: () => ({buf_size: bufferSize, buf_count: bufferCount}),
  },
];
