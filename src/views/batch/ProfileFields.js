import {useState} from 'react';

import {describeWiring, summarizeSection} from '../../lighting/configText';
import Card from '../components/Card';
import ListRow from '../components/ListRow';
import MenuSheet from '../components/MenuSheet';
import RowGroup from '../components/RowGroup';
import SwitchField from '../components/SwitchField';
import ProfileWarnings from './ProfileWarnings';

/** The batch's profile, which may be null, its warnings and its one wiring question. */
const ProfileFields = ({
  profiles,
  profile,
  includeWiring,
  onProfileChange,
  onIncludeWiringChange,
}) => {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const menuItems = profiles.map(({id, name}) => ({
    icon: id === profile?.id ? 'radiobox-marked' : 'radiobox-blank',
    label: name,
    onPress: () => {
      setIsMenuOpen(false);
      onProfileChange(id);
    },
  }));
  return (
    <>
      <RowGroup>
        <ListRow
          icon="bookmark-multiple-outline"
          title={profile?.name ?? 'Choose a profile'}
          subtitle={
            profile && `Timers: ${summarizeSection('timers', profile.config)}`
          }
          isDisabled={profiles.length === 0}
          onPress={() => setIsMenuOpen(true)}
        />
      </RowGroup>
      {profile && <ProfileWarnings config={profile.config} />}
      {profile && (
        <Card>
          <SwitchField
            label="Write the profile’s wiring"
            hint={`${describeWiring(profile.config)}. ${
              includeWiring
                ? 'Every controller gets it. A lamp that is wired differently may stay dark.'
                : 'The batch stops to ask at a controller that is set up differently.'
            }`}
            value={includeWiring}
            onChange={onIncludeWiringChange}
          />
        </Card>
      )}
      {isMenuOpen && (
        <MenuSheet
          title="Choose a profile"
          items={menuItems}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
};

export default ProfileFields;
