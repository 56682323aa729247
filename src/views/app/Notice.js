import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {radius, spacing} from '../../assets/metrics';
import Banner from '../components/Banner';

const Notice = ({tone, title, description}) => {
  const {top} = useSafeAreaInsets();
  return (
    <View style={[styles.notice, {marginTop: top + spacing.sm}]}>
      {/* NoticeHost announces the whole text; a second announcement would cut it off. */}
      <Banner
        tone={tone}
        title={title}
        message={description}
        shouldAnnounce={false}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    marginHorizontal: spacing.sm,
    borderRadius: radius.card,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.35)',
  },
});

export default Notice;
