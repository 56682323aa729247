import {useDispatch, useSelector} from 'react-redux';

import {adoptUnfinishedUpdate} from '../../redux/actions/firmwareInstallActions';
import {describeUpdate} from '../../redux/actions/firmwareText';
import {selectIsConnected} from '../../redux/reducers/connectionReducer';
import {selectIsStaff} from '../../redux/reducers/sessionReducer';
import Button from '../components/Button';
import Content from '../components/Content';
import Footer from '../components/Footer';
import SignInPrompt from '../components/SignInPrompt';
import StateView from '../components/StateView';
import FinishUpdateButton from './FinishUpdateButton';

/** An update that waits to be finished: this phone's, or another phone's. */
const OpenUpdate = ({device, update}) => {
  const dispatch = useDispatch();
  const isStaff = useSelector(selectIsStaff);
  const isConnected = useSelector((state) =>
    selectIsConnected(state, device.id),
  );
  const isOwn = update.phase === 'pending';
  const {tone, title, description} = describeUpdate(update);
  return (
    <>
      <Content>
        {!isOwn && !isStaff && <SignInPrompt purpose="finish the update" />}
        <StateView
          icon="alert"
          tone={tone}
          title={title}
          message={description}
        />
      </Content>
      <Footer>
        {isOwn ? (
          <FinishUpdateButton device={device} />
        ) : (
          <Button
            title="Finish update"
            isDisabled={!isStaff || !isConnected}
            onPress={() => dispatch(adoptUnfinishedUpdate(device.id))}
          />
        )}
      </Footer>
    </>
  );
};

export default OpenUpdate;
