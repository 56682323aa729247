import ReplaceControllerScreen from './ReplaceControllerScreen';
import ReplacementCodeScreen from './ReplacementCodeScreen';
import ReplacementReviewScreen from './ReplacementReviewScreen';
import ReplacementScanScreen from './ReplacementScanScreen';

export const replaceScreens = {
  ReplaceController: ReplaceControllerScreen,
  ReplacementScan: ReplacementScanScreen,
  ReplacementCode: ReplacementCodeScreen,
  ReplacementReview: ReplacementReviewScreen,
};
