import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {DEFAULT_CHOICES, planPole} from '../../lighting/batchRules';
import {formatDistance} from '../../lighting/location';
import {formatPoleName} from '../../lighting/poleNumbering';
import {describeWiring} from '../../lighting/configText';
import {cancelPole, confirmPole} from '../../redux/actions/poleActions';
import {
  selectPoleById,
  selectPoleTarget,
} from '../../redux/reducers/batchReducer';
import Banner from '../components/Banner';
import ConfirmSheet from '../components/ConfirmSheet';
import ConflictChoice from './ConflictChoice';

/** Everything that the user has to decide about one pole, in one sheet. */
const ConfirmPoleSheet = ({batch, poleId}) => {
  const dispatch = useDispatch();
  const pole = useSelector((state) => selectPoleById(state, poleId));
  const target = useSelector((state) => selectPoleTarget(state, poleId));
  const [choices, setChoices] = useState(DEFAULT_CHOICES);
  const {conflicts, distanceM, limitations} = planPole({
    batch,
    pole,
    target,
    choices,
  });
  const getChoiceProps = (choice) => ({
    shouldKeep: choices[choice],
    onChange: (shouldKeep) => setChoices({...choices, [choice]: shouldKeep}),
  });

  return (
    <ConfirmSheet
      title={`Check ${pole.name}`}
      message={`Nothing has been written to ${pole.serial} yet.`}
      confirmTitle="Write"
      cancelTitle="Not now"
      onConfirm={() => dispatch(confirmPole(choices))}
      onCancel={() => dispatch(cancelPole())}
    >
      {conflicts.name && (
        <ConflictChoice
          {...getChoiceProps('shouldKeepName')}
          title="It already has a name"
          message={`It is called “${target.customName}”. This batch would call it “${formatPoleName(batch.streetName, pole.poleNumber)}”.`}
          keepLabel="Keep its name"
          replaceLabel="Rename"
        />
      )}
      {conflicts.location && (
        <ConflictChoice
          {...getChoiceProps('shouldKeepLocation')}
          title={`Its location is ${formatDistance(distanceM)} away`}
          message={`The scan’s position is accurate to ${formatDistance(pole.fix.accuracyM)}. Sun times follow the location.`}
          keepLabel="Keep its location"
          replaceLabel="Use the scan’s"
        />
      )}
      {conflicts.wiring && (
        <ConflictChoice
          {...getChoiceProps('shouldKeepWiring')}
          title="Its wiring differs"
          message={`Controller: ${describeWiring(target.config)}\nProfile: ${describeWiring(batch.config)}`}
          keepLabel="Keep its wiring"
          replaceLabel="Use the profile’s"
        />
      )}
      {limitations.length > 0 && (
        <Banner
          title="The profile does not fully fit"
          message={limitations.map(({message}) => message).join('\n\n')}
        />
      )}
    </ConfirmSheet>
  );
};

export default ConfirmPoleSheet;
