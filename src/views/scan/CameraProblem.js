import {useDispatch} from 'react-redux';

import {MAX_BAR_FONT_SCALE} from '../../assets/metrics';
import {openAppSettings} from '../../redux/actions/permissionActions';
import Banner from '../components/Banner';
import Button from '../components/Button';
import Content from '../components/Content';
import {MaxFontScaleContext} from '../components/MaxFontScaleContext';
import StateView from '../components/StateView';

const DENIED_TEXTS = {
  title: 'Camera access is off',
  message:
    'Polelux needs the camera to read the QR code on the controller’s label.',
};
const UNAVAILABLE_TEXTS = {
  title: 'The camera is not available',
  message: 'Type the serial and key from the controller’s label instead.',
};

/** Replaces the camera picture. `isCompact` suits a part of a screen. */
const CameraProblem = ({isDenied, isCompact}) => {
  const dispatch = useDispatch();
  const problem = {
    icon: 'camera-off-outline',
    tone: 'warning',
    ...(isDenied ? DENIED_TEXTS : UNAVAILABLE_TEXTS),
  };
  const settingsAction = {
    title: 'Open Settings',
    onPress: () => dispatch(openAppSettings()),
  };
  return isCompact ? (
    <Content>
      <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
        <Banner {...problem} actions={isDenied ? [settingsAction] : []} />
      </MaxFontScaleContext>
    </Content>
  ) : (
    <Content>
      <StateView {...problem} />
      {isDenied && <Button icon="cog-outline" {...settingsAction} />}
    </Content>
  );
};

export default CameraProblem;
