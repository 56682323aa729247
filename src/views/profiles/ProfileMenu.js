import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useDispatch} from 'react-redux';

import {
  copyProfile,
  deleteProfile,
  renameProfile,
} from '../../redux/actions/profileActions';
import {showNotice} from '../../redux/reducers/noticeReducer';
import {MAX_PROFILE_NAME_LENGTH} from '../../redux/reducers/profileReducer';
import ConfirmSheet from '../components/ConfirmSheet';
import MenuSheet from '../components/MenuSheet';
import TextPromptSheet from '../components/TextPromptSheet';

/** The Profile screen's menu and the sheets that it leads to. */
const ProfileMenu = ({profile, onClose}) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [sheet, setSheet] = useState('menu');

  const runChange = async (thunk, onSuccess) => {
    const {profileId, error} = await dispatch(thunk);
    if (error === null) {
      onSuccess?.(profileId);
    } else {
      dispatch(showNotice({tone: 'error', title: error}));
    }
  };

  const handleCopy = () => {
    onClose();
    runChange(copyProfile(profile.id), (profileId) => {
      navigation.setParams({profileId});
      dispatch(showNotice({tone: 'success', title: 'Copy saved'}));
    });
  };

  const handleDelete = () => {
    onClose();
    navigation.goBack();
    runChange(deleteProfile(profile.id));
  };

  if (sheet === 'rename') {
    return (
      <TextPromptSheet
        title="Rename profile"
        label="Name"
        initialText={profile.name}
        maxLength={MAX_PROFILE_NAME_LENGTH}
        onSubmit={(name) => runChange(renameProfile(profile.id, name), onClose)}
        onCancel={onClose}
      />
    );
  }
  if (sheet === 'delete') {
    return (
      <ConfirmSheet
        title={`Delete “${profile.name}”?`}
        message="Your colleagues lose it too. Devices that were set up with it keep their settings."
        confirmTitle="Delete"
        isDestructive
        onConfirm={handleDelete}
        onCancel={onClose}
      />
    );
  }
  return (
    <MenuSheet
      title={profile.name}
      message={!profile.isOwn && 'Only its owner can rename or delete it.'}
      items={[
        {
          icon: 'pencil-outline',
          label: 'Rename',
          isDisabled: !profile.isOwn,
          onPress: () => setSheet('rename'),
        },
        {icon: 'content-copy', label: 'Save a copy', onPress: handleCopy},
        {
          icon: 'trash-can-outline',
          label: 'Delete',
          isDestructive: true,
          isDisabled: !profile.isOwn,
          onPress: () => setSheet('delete'),
        },
      ]}
      onClose={onClose}
    />
  );
};

export default ProfileMenu;
