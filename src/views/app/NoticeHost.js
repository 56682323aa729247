import {useEffect, useRef} from 'react';
import {AccessibilityInfo} from 'react-native';
import {NotifierRoot} from 'react-native-notifier';
import {useSelector} from 'react-redux';

import {selectNotice} from '../../redux/reducers/noticeReducer';
import Notice from './Notice';

const DURATIONS_MS = {success: 3000, warning: 6000, error: 6000};

const NoticeHost = () => {
  const notifierRef = useRef(null);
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
      omitGlobalMethodsHookup
    />
  );
};

export default NoticeHost;
