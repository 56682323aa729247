import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';

import {spacing} from '../../assets/metrics';
import {MAX_UPLOAD_ATTEMPTS} from '../../controller/firmware/imageUpload';
import {selectDownloads} from '../../redux/reducers/firmwareReducer';
import AppText from '../components/AppText';
import Card from '../components/Card';
import Hint from '../components/Hint';
import StepList from '../components/StepList';
import ProgressRing from './ProgressRing';
import {formatTimeLeft} from './firmwareFormat';

// The ring does not grow with the text size, so its text does not either.
const RING_FONT_SCALE = 1;

const STEPS = [
  {
    key: 'download',
    label: 'Downloading and checking',
    doneLabel: 'Downloaded and checked',
  },
  {
    key: 'upload',
    label: 'Sending to the controller',
    doneLabel: 'Sent to the controller',
  },
  {key: 'restart', label: 'Restart', doneLabel: 'Restarted'},
  {key: 'confirm', label: 'Confirm new version'},
];

const listSteps = (currentKey) => {
  const currentIndex = STEPS.findIndex(({key}) => key === currentKey);
  return STEPS.map(({key, label, doneLabel}, index) => ({
    key,
    label: index < currentIndex ? doneLabel : label,
  }));
};

const describeRing = ({step, progress}, download) => {
  switch (step) {
    case 'download':
      return download?.phase === 'downloading' && download.percent < 100
        ? {percent: download.percent, caption: 'downloading'}
        : {percent: 0, caption: 'checking'};
    case 'upload':
      return {
        percent: progress.percent,
        caption:
          progress.remainingS === null
            ? 'preparing'
            : formatTimeLeft(progress.remainingS),
      };
    case 'restart':
      return {percent: 100, caption: 'restarting'};
    default:
      return {percent: 100, caption: 'confirming'};
  }
};

const describeAdvice = ({step, progress}) => {
  if (progress?.attemptNumber > 1) {
    return `Weak link, so it started again (attempt ${progress.attemptNumber} of ${MAX_UPLOAD_ATTEMPTS}). Move closer.`;
  }
  return step === 'restart'
    ? 'Stay near. This takes up to 90 s'
    : 'Stay near, and keep Polelux open';
};

/** A running `update`. `release` is absent when a pending one is finished. */
const UpdateProgress = ({update, release}) => {
  const download = useSelector(
    (state) => selectDownloads(state)[release?.sha256],
  );
  const {percent, caption} = describeRing(update, download);
  return (
    <>
      <Card style={styles.card}>
        <ProgressRing percent={percent} label={`Update, ${caption}`}>
          <AppText variant="figure" maxFontSizeMultiplier={RING_FONT_SCALE}>
            {percent} %
          </AppText>
          <Hint maxFontSizeMultiplier={RING_FONT_SCALE}>{caption}</Hint>
        </ProgressRing>
        <AppText role="heading" variant="heading" style={styles.title}>
          {update.fromVersion} to {update.toVersion}
        </AppText>
        <Hint style={styles.advice}>{describeAdvice(update)}</Hint>
      </Card>
      <StepList steps={listSteps(update.step)} currentKey={update.step} />
    </>
  );
};

const styles = StyleSheet.create({
  card: {alignItems: 'center', gap: spacing.xs},
  title: {marginTop: spacing.sm},
  advice: {textAlign: 'center'},
});

export default UpdateProgress;
