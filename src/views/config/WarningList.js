import Banner from '../components/Banner';

const WARNING_ICONS = {
  darkAtNight: 'lightbulb-off-outline',
  stepSwitchesOff: 'lightbulb-off-outline',
  onAllDay: 'weather-sunny-alert',
  timerCollision: 'clock-alert-outline',
  datePassed: 'calendar-alert',
};

const WarningList = ({warnings}) =>
  warnings.map(({code, message}) => (
    <Banner key={message} icon={WARNING_ICONS[code]} message={message} />
  ));

export default WarningList;
