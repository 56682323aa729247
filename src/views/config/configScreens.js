import ReviewScreen from './ReviewScreen';
import SectionScreen from './SectionScreen';
import TimerEditorScreen from './timers/TimerEditorScreen';

export const configScreens = {
  ConfigSection: SectionScreen,
  ConfigReview: ReviewScreen,
  TimerEditor: TimerEditorScreen,
};
