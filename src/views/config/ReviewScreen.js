import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {discardEdits} from '../../redux/actions/draftActions';
import {selectHasUnwrittenEdits} from '../../redux/reducers/configReducer';
import {selectIsWriting} from '../../redux/reducers/connectionReducer';
import Button from '../components/Button';
import ChangeList from '../components/ChangeList';
import ConfirmSheet from '../components/ConfirmSheet';
import Content from '../components/Content';
import Footer from '../components/Footer';
import Header from '../components/Header';
import Screen from '../components/Screen';
import SectionTitle from '../components/SectionTitle';
import StateView from '../components/StateView';
import LinkBar from '../device/LinkBar';
import ConflictBanner from './ConflictBanner';
import ReviewChecks from './ReviewChecks';
import WriteButton from './WriteButton';
import WriteFailure from './WriteFailure';
import {usePendingWrite} from './usePendingWrite';

const ReviewScreen = ({navigation, route}) => {
  const {deviceId} = route.params;
  const dispatch = useDispatch();
  const {device, config, changes} = usePendingWrite(deviceId);
  const hasEdits = useSelector((state) =>
    selectHasUnwrittenEdits(state, deviceId),
  );
  const isWriting = useSelector(selectIsWriting);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  if (config === null) {
    return null;
  }

  // The user may have left during the write.
  const closeScreen = () => navigation.isFocused() && navigation.goBack();

  const handleDiscard = () => {
    setIsConfirmingDiscard(false);
    dispatch(discardEdits(deviceId));
    closeScreen();
  };

  return (
    <Screen>
      <Header title="Review changes" subtitle={device.name} />
      <LinkBar device={device} />
      <Content>
        <ConflictBanner deviceId={deviceId} />
        <ReviewChecks deviceId={deviceId} />
        {changes.length === 0 ? (
          <StateView
            icon="check-all"
            title="No changes"
            message="These are the settings last read from the controller."
          />
        ) : (
          <>
            <SectionTitle>Changes to write</SectionTitle>
            <ChangeList changes={changes} />
          </>
        )}
        {hasEdits && (
          <Button
            title="Discard changes"
            icon="undo-variant"
            variant="secondary"
            isDisabled={isWriting}
            onPress={() => setIsConfirmingDiscard(true)}
          />
        )}
      </Content>
      <Footer>
        <WriteFailure deviceId={deviceId} />
        <WriteButton deviceId={deviceId} areChecksShown onSaved={closeScreen} />
      </Footer>
      {isConfirmingDiscard && (
        <ConfirmSheet
          title="Discard your changes?"
          message="The settings and the location return to those last read from the controller."
          confirmTitle="Discard"
          cancelTitle="Keep them"
          isDestructive
          onConfirm={handleDiscard}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Screen>
  );
};

export default ReviewScreen;
