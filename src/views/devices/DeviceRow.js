import {memo, useRef} from 'react';
import Swipeable from 'react-native-gesture-handler/Swipeable';
import {useSelector} from 'react-redux';

import {spacing} from '../../assets/metrics';
import {createStyleHook} from '../../assets/theme';
import {selectHasUnwrittenEdits} from '../../redux/reducers/configReducer';
import AppText from '../components/AppText';
import Icon from '../components/Icon';
import IconButton from '../components/IconButton';
import ListRow from '../components/ListRow';
import Touchable from '../components/Touchable';
import {getDeviceIcon} from '../components/deviceIcon';
import {describeIdentity} from '../components/deviceText';
import {formatRecentTime} from '../components/timeText';
import {useOpenDevice} from '../device/useOpenDevice';

const getBadge = (device, hasUnwrittenEdits) => {
  if (device.isDemo) {
    return {label: 'Demo'};
  }
  return hasUnwrittenEdits ? {label: 'Unsaved'} : null;
};

const DeviceRow = ({device, now, onOpenMenu}) => {
  const styles = useStyles();
  const openDevice = useOpenDevice();
  // A touch that opens or closes the swipe action must not also connect.
  const isSwipedRef = useRef(false);
  const hasUnwrittenEdits = useSelector((state) =>
    selectHasUnwrittenEdits(state, device.id),
  );
  const subtitle = [
    describeIdentity(device),
    device.lastConnectedAt && formatRecentTime(device.lastConnectedAt, now),
  ];

  // Hidden from screen readers, which reach "Remove" through the row's menu.
  const renderRemoveAction = (progress, dragX, swipeable) => (
    <Touchable
      aria-hidden
      onPress={() => {
        swipeable.close();
        onOpenMenu({deviceId: device.id, initialSheet: 'remove'});
      }}
      style={styles.removeAction}
    >
      <Icon name="trash-can-outline" color="error" />
      <AppText variant="caption" color="error">
        Remove
      </AppText>
    </Touchable>
  );

  return (
    <Swipeable
      renderRightActions={renderRemoveAction}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => {
        isSwipedRef.current = true;
      }}
      onSwipeableClose={() => {
        isSwipedRef.current = false;
      }}
    >
      <ListRow
        icon={getDeviceIcon(device)}
        title={device.name}
        subtitle={subtitle.filter(Boolean).join(' · ')}
        badge={getBadge(device, hasUnwrittenEdits)}
        accessory={
          <IconButton
            icon="dots-vertical"
            color="textSecondary"
            label={`Options for ${device.name}`}
            onPress={() => onOpenMenu({deviceId: device.id})}
          />
        }
        onPress={() =>
          !isSwipedRef.current && openDevice({serial: device.serial})
        }
      />
    </Swipeable>
  );
};

const useStyles = createStyleHook((colors) => ({
  removeAction: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    backgroundColor: colors.errorBackground,
  },
}));

export default memo(DeviceRow);
