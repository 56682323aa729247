import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {restoreConfig} from '../../redux/actions/historyBrowseActions';
import {selectDraft} from '../../redux/reducers/configReducer';
import {selectDeviceById} from '../../redux/reducers/deviceReducer';
import Button from '../components/Button';
import ConfirmSheet from '../components/ConfirmSheet';
import Footer from '../components/Footer';
import Hint from '../components/Hint';
import MenuSheet from '../components/MenuSheet';

const RestoreFooter = ({entry: {deviceId, before, after}}) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isRemoved = useSelector(
    (state) => selectDeviceById(state, deviceId) === null,
  );
  const hasEdits = useSelector(
    (state) => selectDraft(state, deviceId) !== null,
  );
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [configToConfirm, setConfigToConfirm] = useState(null);

  const restore = async (config) => {
    setConfigToConfirm(null);
    if (await dispatch(restoreConfig(deviceId, config))) {
      navigation.popTo('Device', {deviceId, tab: 'Config'});
    }
  };

  const createItem = (icon, label, config) => ({
    icon,
    label,
    isDisabled: config === null,
    onPress: () => {
      setIsMenuOpen(false);
      return hasEdits ? setConfigToConfirm(config) : restore(config);
    },
  });

  return (
    <Footer>
      {isRemoved && (
        <Hint>
          This device was removed. Scan its label again to restore settings.
        </Hint>
      )}
      <Button
        title="Restore"
        icon="backup-restore"
        isDisabled={isRemoved}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <MenuSheet
          title="Restore which settings?"
          message="They open as edits. Nothing changes until you write them."
          items={[
            createItem('undo', 'Settings before this write', before),
            createItem('redo', 'Settings of this write', after),
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
      {configToConfirm && (
        <ConfirmSheet
          title="Replace your edits?"
          message="This device has edits that are not written yet. Restoring discards them."
          confirmTitle="Replace edits"
          isDestructive
          onConfirm={() => restore(configToConfirm)}
          onCancel={() => setConfigToConfirm(null)}
        />
      )}
    </Footer>
  );
};

export default RestoreFooter;
