import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {openAppSettings} from '../../redux/actions/permissionActions';
import {
  pickDevicePhoto,
  removeDevicePhoto,
  retryPendingPhotos,
} from '../../redux/actions/photoActions';
import {selectIsStaff} from '../../redux/reducers/sessionReducer';
import Banner from '../components/Banner';
import Button from '../components/Button';
import ButtonRow from '../components/ButtonRow';
import ConfirmSheet from '../components/ConfirmSheet';
import Content from '../components/Content';
import Footer from '../components/Footer';
import Header from '../components/Header';
import SignInPrompt from '../components/SignInPrompt';
import PhotoView from './PhotoView';
import {useDevicePhoto} from './useDevicePhoto';

const SOURCE_NAMES = {camera: 'The camera', library: 'The photo library'};

const PhotoEditor = ({device}) => {
  const dispatch = useDispatch();
  const isStaff = useSelector(selectIsStaff);
  const photo = useDevicePhoto(device);
  const [isBusy, setIsBusy] = useState(false);
  // The `{source, errorCode}` of the last attempt to pick a photo.
  const [pickResult, setPickResult] = useState(null);
  const [isRemovalOpen, setIsRemovalOpen] = useState(false);
  const hasPhoto = photo.uri !== null;
  const canEdit = isStaff && !isBusy;

  const runChange = async (thunk) => {
    setIsRemovalOpen(false);
    setPickResult(null);
    setIsBusy(true);
    const result = await dispatch(thunk);
    setIsBusy(false);
    return result;
  };

  const pickPhoto = async (source) => {
    const {errorCode} = await runChange(pickDevicePhoto(device.id, source));
    setPickResult({source, errorCode});
  };

  const removeAction = {
    icon: 'trash-can-outline',
    label: 'Remove photo',
    isDisabled: !canEdit,
    onPress: () => setIsRemovalOpen(true),
  };

  return (
    <>
      <Header
        title="Photo"
        subtitle={device.name}
        actions={hasPhoto ? [removeAction] : []}
      />
      <Content>
        {!isStaff && <SignInPrompt purpose="edit the photo" />}
        {pickResult?.errorCode === 'permissionDenied' && (
          <Banner
            tone="error"
            icon="camera-off-outline"
            title={`${SOURCE_NAMES[pickResult.source]} is not allowed`}
            message="Allow Polelux to use it in Settings."
            actions={[
              {
                title: 'Open Settings',
                onPress: () => dispatch(openAppSettings()),
              },
            ]}
          />
        )}
        {pickResult?.errorCode === 'unavailable' && (
          <Banner
            tone="error"
            icon="camera-off-outline"
            title={`${SOURCE_NAMES[pickResult.source]} is not available`}
            message="Close other apps that use it and try again."
          />
        )}
        {device.pendingPhoto && !isBusy && (
          <Banner
            title={hasPhoto ? 'Photo not stored yet' : 'Photo not deleted yet'}
            message="Polelux keeps trying. Check that the phone has free storage space."
            actions={[
              {
                title: 'Try now',
                onPress: () => runChange(retryPendingPhotos()),
              },
            ]}
          />
        )}
        <PhotoView photo={photo} />
      </Content>
      <Footer>
        <ButtonRow>
          <Button
            title="Choose"
            icon="image-outline"
            variant="secondary"
            isDisabled={!canEdit}
            onPress={() => pickPhoto('library')}
          />
          <Button
            title={hasPhoto ? 'Retake' : 'Take photo'}
            icon="camera-outline"
            isDisabled={!canEdit}
            onPress={() => pickPhoto('camera')}
          />
        </ButtonRow>
      </Footer>
      {isRemovalOpen && (
        <ConfirmSheet
          title="Remove this photo?"
          message="Polelux has no other copy of it."
          confirmTitle="Remove"
          isDestructive
          onConfirm={() => runChange(removeDevicePhoto(device.id))}
          onCancel={() => setIsRemovalOpen(false)}
        />
      )}
    </>
  );
};

export default PhotoEditor;
