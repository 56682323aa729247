import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createStyleHook} from '../../assets/theme';
import Button from '../components/Button';
import Content from '../components/Content';
import Footer from '../components/Footer';
import Screen from '../components/Screen';
import StateView from '../components/StateView';

/** Shown in place of the navigator when the app cannot run. */
const RecoveryScreen = ({icon, title, message, onRetry}) => {
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  return (
    <Screen>
      <View style={[styles.statusBar, {height: top}]} />
      <Content>
        <StateView icon={icon} tone="warning" title={title} message={message} />
      </Content>
      {onRetry && (
        <Footer>
          <Button title="Try again" icon="refresh" onPress={onRetry} />
        </Footer>
      )}
    </Screen>
  );
};

const useStyles = createStyleHook((colors) => ({
  statusBar: {backgroundColor: colors.header},
}));

export default RecoveryScreen;
