import {useCallback, useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {getDeviceId} from '../../controller/controllerCode';
import {connectWithLocationCheck} from '../../redux/actions/locationActions';
import {describeError} from '../../redux/errorText';
import {
  selectConnection,
  selectConnectionPhase,
} from '../../redux/reducers/connectionReducer';
import {selectDeviceById} from '../../redux/reducers/deviceReducer';
import Button from '../components/Button';
import Content from '../components/Content';
import Footer from '../components/Footer';
import Header from '../components/Header';
import LampIllustration from '../components/LampIllustration';
import Screen from '../components/Screen';
import StateView from '../components/StateView';
import StepList from '../components/StepList';
import RetryFooter from './RetryFooter';
import {useConnectOnMount} from './useConnectOnMount';
import {showDevice} from './useOpenDevice';
import {useRecoveryAction} from './useRecoveryAction';

const STEPS = [
  {key: 'searching', label: 'Looking for the controller'},
  {key: 'linking', label: 'Opening the Bluetooth link'},
  {key: 'unlocking', label: 'Checking the label’s key'},
  {key: 'reading', label: 'Reading its settings'},
];

const ERROR_ICONS = {
  bluetoothOff: 'bluetooth-off',
  bluetoothUnauthorized: 'bluetooth-off',
  bluetoothUnsupported: 'bluetooth-off',
  locationServicesOff: 'map-marker-off-outline',
  connectTimeout: 'power-plug-off-outline',
  wrongKey: 'key-alert-outline',
  keyMissing: 'key-alert-outline',
};

const ConnectingScreen = ({navigation, route}) => {
  const {serial, labelKey} = route.params;
  const deviceId = getDeviceId(serial);
  const dispatch = useDispatch();
  const device = useSelector((state) => selectDeviceById(state, deviceId));
  const phase = useSelector((state) => selectConnectionPhase(state, deviceId));
  const {step, errorCode} = useSelector(selectConnection);
  const generalRecoveryAction = useRecoveryAction(errorCode);
  // The previous screen still holds the key as it was typed.
  const recoveryAction =
    errorCode === 'wrongKey' && labelKey
      ? {title: 'Back to the code', onPress: navigation.goBack}
      : generalRecoveryAction;

  const connect = useCallback(() => {
    dispatch(connectWithLocationCheck({serial, key: labelKey}));
  }, [dispatch, serial, labelKey]);
  useConnectOnMount(connect);

  useEffect(() => {
    if (phase === 'connected') {
      showDevice(navigation, {deviceId});
    }
  }, [phase, navigation, deviceId]);

  const header = (
    <Header
      leading="close"
      title={device?.name ?? 'New controller'}
      subtitle={serial}
    />
  );

  if (phase !== 'failed') {
    return (
      <Screen>
        {header}
        <Content>
          <StateView
            illustration={<LampIllustration outputPct={25} />}
            title="Connecting"
          />
          <StepList steps={STEPS} currentKey={step ?? STEPS[0].key} />
        </Content>
        <Footer>
          <Button
            title="Cancel"
            variant="secondary"
            onPress={navigation.goBack}
          />
        </Footer>
      </Screen>
    );
  }

  const {title, advice} = describeError(errorCode);
  return (
    <Screen>
      {header}
      <Content>
        <StateView
          icon={ERROR_ICONS[errorCode] ?? 'alert-outline'}
          tone="warning"
          title={title}
          message={advice}
        />
        {device?.lastConnectedAt ? (
          <Button
            title="Show last-read settings"
            variant="secondary"
            onPress={() => showDevice(navigation, {deviceId, tab: 'Config'})}
          />
        ) : null}
      </Content>
      <RetryFooter recoveryAction={recoveryAction} onRetry={connect} />
    </Screen>
  );
};

export default ConnectingScreen;
