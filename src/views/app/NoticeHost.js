import {useEffect, useRef} from 'react';
import {AccessibilityInfo} from 'react-native';
import {NotifierRoot} from 'react-native-notifier';
import {useSelector} from 'react-redux';

import {selectNotice} from '../../redux/reducers/noticeReducer';
import {useReducedMotion} from '../components/useReducedMotion';
import Notice from './Notice';

const ANIMATION_MS = 300;
// An animation of 0 ms can end synchronously. The notifier then stays in its
// hiding state and never hides or replaces the next notice.
const REDUCED_ANIMATION_MS = 1;
const DURATIONS_MS = {success: 3000, warning: 6000, error: 6000};

const NoticeHost = () => {
  const notifierRef = useRef(null);
  const isMotionReduced = useReducedMotion();
  const notice = useSelector(selectNotice);

  useEffect(() => {
    if (notice === null) {
      return;
    }
    const {tone, title, description} = notice;
    AccessibilityInfo.announceForAccessibility(
      `${title}. ${description ?? ''}`,
    );
    notifierRef.current.showNotification({
      title,
      description,
      componentProps: {tone},
      duration: DURATIONS_MS[tone],
    });
  }, [notice]);

  return (
    <NotifierRoot
      ref={notifierRef}
      Component={Notice}
      animationDuration={isMotionReduced ? REDUCED_ANIMATION_MS : ANIMATION_MS}
      omitGlobalMethodsHookup
    />
  );
};

export default NoticeHost;
