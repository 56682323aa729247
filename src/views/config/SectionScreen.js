import {StyleSheet} from 'react-native';
import {useDispatch} from 'react-redux';

import {SECTIONS} from '../../lighting/configText';
import {setConfigValue} from '../../redux/actions/draftActions';
import Button from '../components/Button';
import Content from '../components/Content';
import Footer from '../components/Footer';
import Header from '../components/Header';
import Hint from '../components/Hint';
import Screen from '../components/Screen';
import DaylightGateSection from './sections/DaylightGateSection';
import InsectDimSection from './sections/InsectDimSection';
import OutputSection from './sections/OutputSection';
import PowerReductionSection from './sections/PowerReductionSection';
import SensorSection from './sections/SensorSection';
import StartSection from './sections/StartSection';
import TemperatureSection from './sections/TemperatureSection';
import AddTimerButton from './timers/AddTimerButton';
import TimersSection from './timers/TimersSection';
import {usePendingWrite} from './usePendingWrite';

const SECTION_COMPONENTS = {
  output: OutputSection,
  start: StartSection,
  timers: TimersSection,
  sensor: SensorSection,
  temp: TemperatureSection,
  insectDim: InsectDimSection,
  daylightGate: DaylightGateSection,
  pst: PowerReductionSection,
};

/** Edits one section. Each change goes straight into the stored draft. */
const SectionScreen = ({navigation, route}) => {
  const {deviceId, sectionKey} = route.params;
  const dispatch = useDispatch();
  const {device, config, errors} = usePendingWrite(deviceId);
  if (config === null) {
    return null;
  }

  const getFieldProps = (path) => ({
    value: path.split('.').reduce((parent, key) => parent[key], config),
    error: errors.find((error) => error.path === path)?.message,
    onChange: (value) => dispatch(setConfigValue(deviceId, path, value)),
  });

  const {title} = SECTIONS.find(({key}) => key === sectionKey);
  const Section = SECTION_COMPONENTS[sectionKey];
  return (
    <Screen>
      <Header title={title} subtitle={device.name} />
      <Content>
        <Section
          device={device}
          config={config}
          errors={errors}
          getFieldProps={getFieldProps}
        />
        <Hint style={styles.note}>
          Edits stay on this phone until you write them.
        </Hint>
      </Content>
      <Footer>
        {sectionKey === 'timers' ? (
          <AddTimerButton deviceId={deviceId} timers={config.timers} />
        ) : (
          <Button title="Done" onPress={navigation.goBack} />
        )}
      </Footer>
    </Screen>
  );
};

const styles = StyleSheet.create({
  note: {textAlign: 'center'},
});

export default SectionScreen;
