import {useSelector} from 'react-redux';

import {KIND_LABELS} from '../../lighting/infoSchema';
import {explainFirmwareError} from '../../redux/actions/firmwareText';
import {selectDownloads} from '../../redux/reducers/firmwareReducer';
import IconButton from '../components/IconButton';
import ListRow from '../components/ListRow';
import {formatFileSize} from './firmwareFormat';

const describeKinds = (kinds) => {
  const labels = Object.entries(KIND_LABELS)
    .filter(([kind]) => kinds.includes(kind))
    .map(([, label]) => label);
  return labels.length === Object.keys(KIND_LABELS).length
    ? 'All device types'
    : labels.join(', ');
};

const describeDownload = (download, release) => {
  switch (download?.phase) {
    case 'stored':
      return {icon: 'check-bold', tone: 'success', text: 'On this phone'};
    case 'downloading':
      return {
        icon: 'progress-download',
        text:
          download.percent < 100
            ? `Downloading, ${download.percent} %`
            : 'Checking',
      };
    case 'failed':
      return {
        icon: 'alert-circle',
        tone: 'error',
        text: explainFirmwareError(download.errorCode),
      };
    default:
      return {icon: 'chip', text: formatFileSize(release.sizeBytes)};
  }
};

const DownloadRow = ({release, canDownload, onDownload, onRemove}) => {
  const download = useSelector(
    (state) => selectDownloads(state)[release.sha256],
  );
  const {icon, tone, text} = describeDownload(download, release);
  return (
    <ListRow
      icon={icon}
      iconTone={tone}
      title={`Version ${release.version}`}
      subtitle={`${describeKinds(release.kinds)}\n${text}`}
      accessory={
        download?.phase === 'stored' ? (
          <IconButton
            icon="trash-can-outline"
            label={`Remove ${release.version}`}
            onPress={onRemove}
          />
        ) : (
          <IconButton
            icon="download"
            label={`Download ${release.version}`}
            isDisabled={!canDownload}
            onPress={onDownload}
          />
        )
      }
    />
  );
};

export default DownloadRow;
