import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {spacing} from '../../assets/metrics';
import {publishInstallation} from '../../redux/actions/installationActions';
import {hasCustomName} from '../../redux/reducers/deviceReducer';
import {selectInstallation} from '../../redux/reducers/installationReducer';
import {selectIsStaff} from '../../redux/reducers/sessionReducer';
import Banner from '../components/Banner';
import Hint from '../components/Hint';
import Icon from '../components/Icon';

const describeSharing = ({isStaff, isDemo, installation}) => {
  if (!isStaff) {
    return {icon: 'lock-outline', text: 'Sign in to edit photo and location'};
  }
  if (isDemo) {
    return {icon: 'cellphone', text: 'The demo stays on this phone'};
  }
  switch (installation?.syncState) {
    case 'pending':
      return {
        icon: 'cloud-upload-outline',
        color: 'warning',
        text: 'Not synced yet',
      };
    case 'refused':
      return {
        icon: 'cloud-alert-outline',
        color: 'error',
        text: installation.isOwn
          ? 'The server refused your change. It stays on this phone.'
          : 'A colleague owns the shared record. Your change stays on this phone.',
      };
    case 'synced':
      return {
        icon: 'cloud-check-outline',
        text: installation.isOwn
          ? 'Shared with your colleagues'
          : 'Shared by a colleague',
      };
    default:
      return {icon: 'cloud-outline', text: 'Nothing shared yet'};
  }
};

const hasFieldsToShare = (device) =>
  !device.isDemo &&
  (hasCustomName(device) || device.lat !== null || device.photoUri !== null);

/** One line on who sees the device's name, location and photo record. */
const SharingStatus = ({device}) => {
  const dispatch = useDispatch();
  const isStaff = useSelector(selectIsStaff);
  const installation = useSelector((state) =>
    selectInstallation(state, device.id),
  );

  // Values set by a guest or read from the controller are not published by themselves.
  if (isStaff && installation === null && hasFieldsToShare(device)) {
    return (
      <Banner
        tone="neutral"
        icon="cloud-outline"
        message="Your colleagues cannot see this installation yet."
        actions={[
          {
            title: 'Share with colleagues',
            onPress: () => dispatch(publishInstallation(device.id)),
          },
        ]}
      />
    );
  }

  const {
    icon,
    color = 'textSecondary',
    text,
  } = describeSharing({isStaff, isDemo: device.isDemo, installation});
  return (
    <View style={styles.row}>
      <Icon name={icon} size={18} color={color} />
      <Hint color={color} style={styles.text}>
        {text}
      </Hint>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.xs},
  text: {flex: 1},
});

export default SharingStatus;
