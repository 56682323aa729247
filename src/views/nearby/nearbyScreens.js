import NearbyScreen from './NearbyScreen';

export const nearbyScreens = {Nearby: NearbyScreen};
