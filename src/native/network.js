import NetInfo from '@react-native-community/netinfo';

// By default the library polls a Google URL on iOS, also for guests.
NetInfo.configure({reachabilityShouldRun: () => false});

// An unknown state (null) counts as online, so that a request gets to decide.
const isStateOnline = ({isConnected}) => isConnected !== false;

export const network = {
  // `fetch` returns a cached state, which iOS does not update in the background.
  isOnline: async () => isStateOnline(await NetInfo.refresh()),

  /** Calls `listener(isOnline)` on each change. Returns the unsubscribe function. */
  subscribe: (listener) => {
    let wasOnline = null;
    return NetInfo.addEventListener((state) => {
      const isOnline = isStateOnline(state);
      const hasChanged = wasOnline !== null && isOnline !== wasOnline;
      wasOnline = isOnline;
      if (hasChanged) {
        listener(isOnline);
      }
    });
  },
};
