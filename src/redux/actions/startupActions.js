import {NewerFormatError} from '../../storage/recordStore';
import {draftsLoaded} from '../reducers/configReducer';
import {devicesLoaded} from '../reducers/deviceReducer';
import {
  selectStartupPhase,
  startupPhaseChanged,
} from '../reducers/startupReducer';
import {restoreSession} from './sessionActions';

/** Loads what the first screen needs, once. It never waits for the network. */
export const loadStoredData =
  () =>
  async (dispatch, getState, {storage}) => {
    if (selectStartupPhase(getState()) === 'ready') {
      return;
    }
    dispatch(startupPhaseChanged('loading'));
    try {
      dispatch(devicesLoaded(await storage.devices.getAll()));
      dispatch(draftsLoaded(await storage.drafts.getAll()));
      await dispatch(restoreSession());
      dispatch(startupPhaseChanged('ready'));
    } catch (error) {
      dispatch(
        startupPhaseChanged(
          error instanceof NewerFormatError ? 'newerFormat' : 'failed',
        ),
      );
    }
  };
