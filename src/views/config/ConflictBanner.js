import {useDispatch, useSelector} from 'react-redux';

import {discardDraft, rebaseDraft} from '../../redux/actions/configActions';
import {describeError} from '../../redux/errorText';
import {selectConflictingChanges} from '../../redux/reducers/draftSelectors';
import Banner from '../components/Banner';

/** Asks which config counts, if the controller's changed after an edit. */
const ConflictBanner = ({deviceId}) => {
  const dispatch = useDispatch();
  const changes = useSelector((state) =>
    selectConflictingChanges(state, deviceId),
  );
  if (changes.length === 0) {
    return null;
  }

  const titles = [...new Set(changes.map(({sectionTitle}) => sectionTitle))];
  return (
    <Banner
      title={describeError('draftConflict').title}
      message={`Changed since you began editing: ${titles.join(', ')}. Writing your edits would overwrite that.`}
      actions={[
        {
          title: 'Keep my edits',
          onPress: () => dispatch(rebaseDraft(deviceId)),
        },
        {
          title: 'Use the controller’s',
          onPress: () => dispatch(discardDraft(deviceId)),
        },
      ]}
    />
  );
};

export default ConflictBanner;
