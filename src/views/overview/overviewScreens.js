import LocationScreen from './LocationScreen';
import PhotoScreen from './PhotoScreen';

export const overviewScreens = {
  InstallationPhoto: PhotoScreen,
  InstallationLocation: LocationScreen,
};
