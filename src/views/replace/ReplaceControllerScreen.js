import {useMemo, useState} from 'react';
import {useSelector} from 'react-redux';

import {loadReplacementSources} from '../../redux/actions/replacementActions';
import {selectDeviceById} from '../../redux/reducers/deviceReducer';
import {selectIsStaff} from '../../redux/reducers/sessionReducer';
import Button from '../components/Button';
import Content from '../components/Content';
import Footer from '../components/Footer';
import Header from '../components/Header';
import PendingContent from '../components/PendingContent';
import Screen from '../components/Screen';
import SignInPrompt from '../components/SignInPrompt';
import StateView from '../components/StateView';
import {useThunkResult} from '../components/useThunkResult';
import CarriedOverFacts from './CarriedOverFacts';

const ReplaceControllerScreen = ({navigation, route}) => {
  const {deviceId} = route.params;
  const device = useSelector((state) => selectDeviceById(state, deviceId));
  const isStaff = useSelector(selectIsStaff);
  const thunk = useMemo(() => loadReplacementSources(deviceId), [deviceId]);
  const {phase, result: sources, retry} = useThunkResult(thunk);
  const [sourceIndex, setSourceIndex] = useState(0);
  const source = sources?.[sourceIndex];

  const openScanner = () =>
    navigation.navigate('ReplacementScan', {oldDeviceId: deviceId, source});

  return (
    <Screen>
      <Header title="Replace controller" subtitle={device.name} />
      {phase === 'ready' ? (
        <>
          <Content>
            {!isStaff && <SignInPrompt purpose="replace a controller" />}
            {source ? (
              <CarriedOverFacts
                device={device}
                sources={sources}
                sourceIndex={sourceIndex}
                onSourceIndexChange={setSourceIndex}
              />
            ) : (
              <StateView
                icon="file-question-outline"
                tone="warning"
                title="No settings to carry over"
                message="This phone holds none for this controller. Scan the new one from the Devices tab and apply a profile."
              />
            )}
          </Content>
          <Footer>
            <Button
              title="Scan the new controller"
              icon="qrcode-scan"
              isDisabled={!isStaff || !source}
              onPress={openScanner}
            />
          </Footer>
        </>
      ) : (
        <PendingContent phase={phase} subject="its history" onRetry={retry} />
      )}
    </Screen>
  );
};

export default ReplaceControllerScreen;
