import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {formatLocation} from '../../lighting/location';
import {adaptProfile, hasSameWiring} from '../../lighting/profileAdaptation';
import {applyProfile} from '../../redux/actions/applyProfileActions';
import {explainError} from '../../redux/errorText';
import {
  selectControllerConfig,
  selectDraft,
} from '../../redux/reducers/configReducer';
import {
  selectIsConnected,
  selectIsWriting,
} from '../../redux/reducers/connectionReducer';
import {getDeviceLocation} from '../../redux/reducers/deviceReducer';
import AdaptationPreview from '../config/AdaptationPreview';
import Banner from '../components/Banner';
import Button from '../components/Button';
import ConfirmSheet from '../components/ConfirmSheet';
import Content from '../components/Content';
import FieldError from '../components/FieldError';
import Footer from '../components/Footer';
import WiringSwitch from './WiringSwitch';

const ApplyProfileForm = ({device, profile}) => {
  const deviceId = device.id;
  const profileConfig = profile.config;
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const targetConfig = useSelector((state) =>
    selectControllerConfig(state, deviceId),
  );
  const hasDraft = useSelector(
    (state) => selectDraft(state, deviceId) !== null,
  );
  const isConnected = useSelector((state) =>
    selectIsConnected(state, deviceId),
  );
  const isWriting = useSelector(selectIsWriting);
  const [includeWiring, setIncludeWiring] = useState(false);
  const [isConfirmationOpen, setIsConfirmationOpen] = useState(false);
  const [errorCode, setErrorCode] = useState(null);

  const adaptation = useMemo(
    () =>
      adaptProfile({
        profileConfig,
        targetConfig,
        info: device,
        location: getDeviceLocation(device),
        includeWiring,
      }),
    [profileConfig, targetConfig, device, includeWiring],
  );

  const handleWrite = async () => {
    setIsConfirmationOpen(false);
    setErrorCode(null);
    const result = await dispatch(
      applyProfile({
        deviceId,
        config: adaptation.config,
        profileName: profile.name,
      }),
    );
    setErrorCode(result.errorCode);
    if (result.isSaved && navigation.isFocused()) {
      navigation.popTo('Device', {deviceId, tab: 'Config'});
    }
  };

  return (
    <>
      <Content>
        {hasDraft && (
          <Banner
            icon="pencil-outline"
            title="This device has unwritten edits"
            message="The profile replaces them."
          />
        )}
        <AdaptationPreview
          device={device}
          currentConfig={targetConfig}
          adaptation={adaptation}
        >
          {device.isLocationUnwritten && (
            <Banner
              tone="neutral"
              icon="map-marker-outline"
              title="The location is written too"
              message={formatLocation(device)}
            />
          )}
          {(includeWiring || !hasSameWiring(profileConfig, targetConfig)) && (
            <WiringSwitch
              profileConfig={profileConfig}
              targetConfig={targetConfig}
              value={includeWiring}
              isDisabled={isWriting}
              onChange={setIncludeWiring}
            />
          )}
        </AdaptationPreview>
      </Content>
      <Footer>
        <FieldError
          message={
            errorCode && `Not saved to device. ${explainError(errorCode)}`
          }
        />
        <Button
          title={errorCode === null ? 'Write to device' : 'Write again'}
          icon="bluetooth-transfer"
          isDisabled={!isConnected || adaptation.isLocationMissing}
          isBusy={isWriting}
          onPress={hasDraft ? () => setIsConfirmationOpen(true) : handleWrite}
        />
      </Footer>
      {isConfirmationOpen && (
        <ConfirmSheet
          title="Replace your unwritten edits?"
          message="They are discarded once the profile is saved to the device."
          confirmTitle="Replace"
          isDestructive
          onConfirm={handleWrite}
          onCancel={() => setIsConfirmationOpen(false)}
        />
      )}
    </>
  );
};

export default ApplyProfileForm;
