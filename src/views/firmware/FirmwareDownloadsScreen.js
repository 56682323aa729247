import {useState} from 'react';
import {shallowEqual, useDispatch, useSelector} from 'react-redux';

import {downloadReleases} from '../../redux/actions/firmwareDownloadActions';
import {
  selectIsDownloaded,
  selectLatestReleases,
} from '../../redux/reducers/firmwareReducer';
import {selectIsStaff} from '../../redux/reducers/sessionReducer';
import {selectIsOnline} from '../../redux/reducers/syncReducer';
import Button from '../components/Button';
import Content from '../components/Content';
import Footer from '../components/Footer';
import Header from '../components/Header';
import LeaveWarning from '../components/LeaveWarning';
import Screen from '../components/Screen';
import SignInPrompt from '../components/SignInPrompt';
import StateView from '../components/StateView';
import ReleaseList from './ReleaseList';
import ReleaseListBanner from './ReleaseListBanner';
import {useAbortSignal} from './useAbortSignal';
import {useReleaseRefresh} from './useReleaseRefresh';

const selectMissingReleases = (state) =>
  selectLatestReleases(state).filter(
    (release) => !selectIsDownloaded(state, release),
  );

/** Downloads releases ahead of a job, with no controller connected. */
const FirmwareDownloadsScreen = () => {
  const dispatch = useDispatch();
  const isStaff = useSelector(selectIsStaff);
  const isOnline = useSelector(selectIsOnline);
  const missingReleases = useSelector(selectMissingReleases, shallowEqual);
  const [isDownloading, setIsDownloading] = useState(false);
  const {createSignal, abortTask} = useAbortSignal();
  useReleaseRefresh();

  const canDownload = isStaff && isOnline && !isDownloading;
  const handleDownload = async (releases) => {
    setIsDownloading(true);
    await dispatch(downloadReleases(releases, createSignal()));
    setIsDownloading(false);
  };

  return (
    <Screen>
      <Header title="Firmware downloads" />
      <Content>
        {isStaff ? (
          <>
            <ReleaseListBanner failureTitle="Could not check for releases" />
            <ReleaseList
              canDownload={canDownload}
              onDownload={handleDownload}
            />
          </>
        ) : (
          <>
            <SignInPrompt purpose="download firmware" />
            <StateView
              icon="download"
              message="Download releases at the depot, and install them at the pole without signal."
            />
          </>
        )}
      </Content>
      <Footer>
        {isDownloading ? (
          <Button
            title="Cancel download"
            variant="secondary"
            onPress={abortTask}
          />
        ) : (
          <Button
            title="Download latest"
            icon="download"
            isDisabled={!canDownload || missingReleases.length === 0}
            onPress={() => handleDownload(missingReleases)}
          />
        )}
      </Footer>
      <LeaveWarning
        isActive={isDownloading}
        title="Stop the download?"
        message="Finished downloads stay on this phone."
        confirmTitle="Stop and leave"
        cancelTitle="Stay"
      />
    </Screen>
  );
};

export default FirmwareDownloadsScreen;
