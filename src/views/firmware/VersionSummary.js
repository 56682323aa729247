import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {spacing} from '../../assets/metrics';
import {useColors} from '../../assets/theme';
import {selectIsConnected} from '../../redux/reducers/connectionReducer';
import {
  selectIsDownloaded,
  selectIsListing,
  selectListedAt,
} from '../../redux/reducers/firmwareReducer';
import {selectIsStaff} from '../../redux/reducers/sessionReducer';
import AppText from '../components/AppText';
import FactRow from '../components/FactRow';
import RoundIcon from '../components/RoundIcon';
import RowGroup from '../components/RowGroup';
import {formatFileSize} from './firmwareFormat';

const ICON_SIZE = 56;

const describeAvailability = ({release, isStaff, isListing, hasList}) => {
  if (release !== null) {
    return {
      icon: 'arrow-up-bold',
      tone: 'warning',
      title: 'Update available',
      versionText: release.version,
    };
  }
  if (isStaff && isListing) {
    return {title: 'Checking for updates', versionText: '…'};
  }
  if (isStaff && hasList) {
    return {
      icon: 'check-bold',
      tone: 'success',
      title: 'Up to date',
      versionText: 'None newer',
    };
  }
  return {icon: 'chip', title: 'Controller firmware', versionText: 'Unknown'};
};

/** The device's version and that of `release`, the one on offer or null. */
const VersionSummary = ({device, release}) => {
  const colors = useColors();
  const isStaff = useSelector(selectIsStaff);
  const isListing = useSelector(selectIsListing);
  const hasList = useSelector((state) => selectListedAt(state) !== null);
  const isConnected = useSelector((state) =>
    selectIsConnected(state, device.id),
  );
  const isDownloaded = useSelector(
    (state) => release !== null && selectIsDownloaded(state, release),
  );
  const {icon, tone, title, versionText} = describeAvailability({
    release,
    isStaff,
    isListing,
    hasList,
  });
  return (
    <RowGroup>
      <View aria-live="polite" style={styles.heading}>
        {icon ? (
          <RoundIcon name={icon} tone={tone} size={ICON_SIZE} />
        ) : (
          <ActivityIndicator
            size="large"
            color={colors.selected}
            style={styles.spinner}
          />
        )}
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
      </View>
      <FactRow
        label={isConnected ? 'Current version' : 'Last-read version'}
        value={device.firmware}
      />
      <FactRow label="Available version" value={versionText} />
      {release !== null && (
        <FactRow
          label="Download"
          value={
            isDownloaded ? 'On this phone' : formatFileSize(release.sizeBytes)
          }
        />
      )}
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  spinner: {width: ICON_SIZE, height: ICON_SIZE},
  title: {flex: 1},
});

export default VersionSummary;
