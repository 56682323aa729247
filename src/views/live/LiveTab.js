import {useDispatch, useSelector} from 'react-redux';

import {hasTunableWhite} from '../../lighting/capabilities';
import {clearOverride} from '../../redux/actions/commandActions';
import {selectControllerConfig} from '../../redux/reducers/configReducer';
import {
  selectIsConnected,
  selectOverride,
} from '../../redux/reducers/connectionReducer';
import Button from '../components/Button';
import Content from '../components/Content';
import Footer from '../components/Footer';
import LampIllustration from '../components/LampIllustration';
import StateView from '../components/StateView';
import DeviceAlerts from '../device/DeviceAlerts';
import LampCard from './LampCard';
import LiveControls from './LiveControls';
import LiveStatusBar from './LiveStatusBar';

const LiveTab = ({device}) => {
  const dispatch = useDispatch();
  const isOverridden = useSelector((state) => selectOverride(state) !== null);
  const isConnected = useSelector((state) =>
    selectIsConnected(state, device.id),
  );
  const config = useSelector((state) =>
    selectControllerConfig(state, device.id),
  );
  if (!isConnected) {
    return (
      <Content>
        <DeviceAlerts device={device} />
        <StateView
          illustration={<LampIllustration outputPct={0} />}
          message="Connect to control the lamp. Until then it follows its own settings."
        />
      </Content>
    );
  }

  const hasColour = config !== null && hasTunableWhite(config);
  return (
    <>
      <Content>
        <DeviceAlerts device={device} />
        <LampCard hasColour={hasColour} />
        <LiveControls device={device} hasColour={hasColour} />
      </Content>
      <Footer>
        {isOverridden && (
          <Button
            title="Back to automatic"
            icon="autorenew"
            onPress={() => dispatch(clearOverride())}
          />
        )}
        <LiveStatusBar />
      </Footer>
    </>
  );
};

export default LiveTab;
