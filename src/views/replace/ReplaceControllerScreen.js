import {useCallback, useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {loadReplacementSources} from '../../redux/actions/replacementActions';
import {selectDeviceById} from '../../redux/reducers/deviceReducer';
import {selectIsStaff} from '../../redux/reducers/sessionReducer';
import Button from '../components/Button';
import Content from '../components/Content';
import Footer from '../components/Footer';
import Header from '../components/Header';
import Screen from '../components/Screen';
import SignInPrompt from '../components/SignInPrompt';
import StateView from '../components/StateView';
import CarriedOverFacts from './CarriedOverFacts';

const ReplaceControllerScreen = ({navigation, route}) => {
  const {deviceId} = route.params;
  const dispatch = useDispatch();
  const device = useSelector((state) => selectDeviceById(state, deviceId));
  const isStaff = useSelector(selectIsStaff);
  const [sources, setSources] = useState(null);
  const [hasLoadFailed, setHasLoadFailed] = useState(false);
  const [sourceIndex, setSourceIndex] = useState(0);
  const source = sources?.[sourceIndex];

  const loadSources = useCallback(() => {
    setHasLoadFailed(false);
    dispatch(loadReplacementSources(deviceId)).then(setSources, () =>
      setHasLoadFailed(true),
    );
  }, [dispatch, deviceId]);
  useEffect(loadSources, [loadSources]);

  return (
    <Screen>
      <Header title="Replace controller" subtitle={device.name} />
      <Content>
        {!isStaff && <SignInPrompt purpose="replace a controller" />}
        {hasLoadFailed && (
          <>
            <StateView
              icon="database-alert-outline"
              tone="error"
              title="Its history could not be read"
              message="Polelux needs it to find the last verified settings."
            />
            <Button
              title="Try again"
              variant="secondary"
              onPress={loadSources}
            />
          </>
        )}
        {sources === null && !hasLoadFailed && (
          <StateView isLoading message="Finding its last settings" />
        )}
        {sources?.length === 0 && (
          <StateView
            icon="file-question-outline"
            tone="warning"
            title="No settings to carry over"
            message="This phone holds none for this controller. Scan the new one from the Devices tab and apply a profile."
          />
        )}
        {source && (
          <CarriedOverFacts
            device={device}
            sources={sources}
            sourceIndex={sourceIndex}
            onSourceIndexChange={setSourceIndex}
          />
        )}
      </Content>
      <Footer>
        <Button
          title="Scan the new controller"
          icon="qrcode-scan"
          isDisabled={!isStaff || !source}
          onPress={() =>
            navigation.navigate('ReplacementScan', {
              oldDeviceId: deviceId,
              source,
            })
          }
        />
      </Footer>
    </Screen>
  );
};

export default ReplaceControllerScreen;
