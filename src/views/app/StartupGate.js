import {useEffect} from 'react';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {createStyleHook} from '../../assets/theme';
import {setStatusPollingEnabled} from '../../redux/actions/connectionActions';
import {loadStoredData} from '../../redux/actions/startupActions';
import {selectStartupPhase} from '../../redux/reducers/startupReducer';
import LampDrawing from '../components/LampDrawing';
import {useIsInForeground} from '../components/useIsInForeground';
import RecoveryScreen from './RecoveryScreen';

/** Renders its children once the stored data has loaded. */
const StartupGate = ({children}) => {
  const styles = useStyles();
  const dispatch = useDispatch();
  const phase = useSelector(selectStartupPhase);
  const isInForeground = useIsInForeground();

  useEffect(() => {
    dispatch(loadStoredData());
  }, [dispatch]);

  useEffect(() => {
    dispatch(setStatusPollingEnabled(isInForeground));
  }, [dispatch, isInForeground]);

  switch (phase) {
    case 'loading':
      return (
        <View style={styles.splash}>
          <LampDrawing outputPct={100} cctK={2400} size={140} />
        </View>
      );
    case 'newerFormat':
      return (
        <RecoveryScreen
          icon="cellphone-arrow-down"
          title="Update Polelux"
          message="A newer version stored the data on this phone. It is untouched and opens again after the update."
        />
      );
    case 'failed':
      return (
        <RecoveryScreen
          icon="database-alert-outline"
          title="Stored data could not be opened"
          message="Nothing was erased. Free some storage space on the phone and try again."
          onRetry={() => dispatch(loadStoredData())}
        />
      );
    default:
      return children;
  }
};

const useStyles = createStyleHook((colors) => ({
  splash: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.header,
  },
}));

export default StartupGate;
