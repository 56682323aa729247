import {useDispatch, useSelector} from 'react-redux';

import {refreshReleases} from '../../redux/actions/firmwareReleaseActions';
import {explainFirmwareError} from '../../redux/actions/firmwareText';
import {
  selectListErrorCode,
  selectListedAt,
} from '../../redux/reducers/firmwareReducer';
import Banner from '../components/Banner';
import {formatDateTime} from '../components/timeText';

/**
 * Says why the release list is old or missing. `failureTitle` heads a server
 * failure that leaves no list at all.
 */
const ReleaseListBanner = ({failureTitle}) => {
  const dispatch = useDispatch();
  const errorCode = useSelector(selectListErrorCode);
  const listedAt = useSelector(selectListedAt);
  if (errorCode === null) {
    return null;
  }
  const ageText =
    listedAt !== null &&
    `Releases as of ${formatDateTime(listedAt)}. Downloaded ones still install.`;
  if (errorCode === 'offline') {
    return (
      <Banner
        icon="cloud-off-outline"
        title="No internet"
        message={
          ageText || 'Releases need internet. Download them before you go out.'
        }
      />
    );
  }
  return (
    <Banner
      tone={ageText ? 'warning' : 'error'}
      title={ageText ? 'Could not check for releases' : failureTitle}
      message={ageText || explainFirmwareError(errorCode)}
      actions={[
        {title: 'Check again', onPress: () => dispatch(refreshReleases())},
      ]}
    />
  );
};

export default ReleaseListBanner;
