import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {removeDownload} from '../../redux/actions/firmwareDownloadActions';
import {
  selectIsListing,
  selectListErrorCode,
  selectListedAt,
  selectReleases,
} from '../../redux/reducers/firmwareReducer';
import ConfirmSheet from '../components/ConfirmSheet';
import Hint from '../components/Hint';
import RowGroup from '../components/RowGroup';
import StateView from '../components/StateView';
import DownloadRow from './DownloadRow';

const ReleaseList = ({canDownload, onDownload}) => {
  const dispatch = useDispatch();
  const releases = useSelector(selectReleases);
  const isListing = useSelector(selectIsListing);
  const hasList = useSelector((state) => selectListedAt(state) !== null);
  const hasFailed = useSelector((state) => selectListErrorCode(state) !== null);
  const [removedRelease, setRemovedRelease] = useState(null);

  if (releases.length === 0) {
    if (hasFailed) {
      return (
        <StateView
          icon="cloud-off-outline"
          message="No releases on this phone yet"
        />
      );
    }
    return hasList && !isListing ? (
      <StateView icon="chip" message="No firmware has been published yet" />
    ) : (
      <StateView isLoading message="Checking for releases" />
    );
  }

  return (
    <>
      <Hint>Downloaded releases install at the pole without signal.</Hint>
      <RowGroup>
        {releases.map((release) => (
          <DownloadRow
            key={release.sha256}
            release={release}
            canDownload={canDownload}
            onDownload={() => onDownload([release])}
            onRemove={() => setRemovedRelease(release)}
          />
        ))}
      </RowGroup>
      {removedRelease && (
        <ConfirmSheet
          title={`Remove ${removedRelease.version} from this phone?`}
          message="Installing it will need internet again."
          confirmTitle="Remove"
          isDestructive
          onConfirm={() => {
            dispatch(removeDownload(removedRelease.sha256));
            setRemovedRelease(null);
          }}
          onCancel={() => setRemovedRelease(null)}
        />
      )}
    </>
  );
};

export default ReleaseList;
