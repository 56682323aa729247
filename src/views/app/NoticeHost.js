import {useEffect, useRef} from 'react';
import {AccessibilityInfo} from 'react-native';
import {NotifierRoot} from 'react-native-notifier';
import {useSelector} from 'react-redux';

import {selectNotice} from '../../redux/reducers/noticeReducer';
import {useReducedMotion} from '../components/useReducedMotion';
import Notice from './Notice';

const ANIMATION_MS = 300;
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
      animationDuration={isMotionReduced ? 0 : ANIMATION_MS}
      omitGlobalMethodsHookup
    />
  );
};

export default NoticeHost;
