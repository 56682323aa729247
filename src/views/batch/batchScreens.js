import BatchCodeScreen from './BatchCodeScreen';
import BatchScreen from './BatchScreen';
import FinishedBatchScreen from './FinishedBatchScreen';

export const batchScreens = {
  Batch: BatchScreen,
  BatchCode: BatchCodeScreen,
  FinishedBatch: FinishedBatchScreen,
};
