import ApplyProfileScreen from './ApplyProfileScreen';
import ChooseProfileScreen from './ChooseProfileScreen';
import ProfileScreen from './ProfileScreen';
import SaveProfileScreen from './SaveProfileScreen';

export const profilesScreens = {
  Profile: ProfileScreen,
  SaveProfile: SaveProfileScreen,
  ChooseProfile: ChooseProfileScreen,
  ApplyProfile: ApplyProfileScreen,
};
