import {useNavigation} from '@react-navigation/native';

import {getUnavailableReason} from '../../lighting/capabilities';
import {SECTIONS, summarizeSection} from '../../lighting/configText';
import ListRow from '../components/ListRow';
import RowGroup from '../components/RowGroup';
import {EDITED_BADGE, INVALID_BADGE} from './rowBadges';
import {SECTION_ICONS} from './sectionIcons';
import {usePendingWrite} from './usePendingWrite';

const SectionRows = ({deviceId}) => {
  const navigation = useNavigation();
  const {device, config, errors, changes} = usePendingWrite(deviceId);
  const locationChange = changes.find(({section}) => section === 'location');

  const getBadge = (sectionKey) => {
    const isInSection = ({section}) => section === sectionKey;
    if (errors.some(isInSection)) {
      return INVALID_BADGE;
    }
    return changes.some(isInSection) ? EDITED_BADGE : null;
  };

  const getRowProps = (sectionKey) => {
    const reason = getUnavailableReason(sectionKey, {config, info: device});
    // Not a disabled button: its opacity would make the reason hard to read.
    return reason === null
      ? {
          icon: SECTION_ICONS[sectionKey],
          subtitle: summarizeSection(sectionKey, config),
          onPress: () =>
            navigation.navigate('ConfigSection', {deviceId, sectionKey}),
        }
      : {icon: 'cancel', subtitle: reason};
  };

  return (
    <RowGroup>
      {locationChange && (
        <ListRow
          icon="map-marker-outline"
          title="Location"
          subtitle={locationChange.after}
          badge={EDITED_BADGE}
          onPress={() => navigation.navigate('ConfigReview', {deviceId})}
        />
      )}
      {SECTIONS.map(({key, title}) => (
        <ListRow
          key={key}
          title={title}
          badge={getBadge(key)}
          {...getRowProps(key)}
        />
      ))}
    </RowGroup>
  );
};

export default SectionRows;
