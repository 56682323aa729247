import {getBatteryLevelAsync} from 'expo-battery';

export const battery = {
  /** Resolves to 0 to 100, or to null if the level is unknown. */
  getLevelPct: async () => {
    const level = await getBatteryLevelAsync();
    return level < 0 ? null : Math.round(level * 100);
  },
};
