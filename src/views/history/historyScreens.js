import HistoryEntryScreen from './HistoryEntryScreen';
import HistoryScreen from './HistoryScreen';

export const historyScreens = {
  History: HistoryScreen,
  HistoryEntry: HistoryEntryScreen,
};
