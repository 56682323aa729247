import {SectionList, StyleSheet, View} from 'react-native';

import {spacing} from '../../assets/metrics';
import RowCell from './RowCell';
import SectionTitle from './SectionTitle';
import {useBottomInset} from './useBottomInset';

/**
 * A virtualised list of row cards, for any number of rows. `sections` is a list
 * of `{key, title, data}`, whose items have an `id`.
 */
const RowList = ({renderRow, ...listProps}) => {
  const bottomInset = useBottomInset();
  return (
    <SectionList
      keyExtractor={(item) => item.id}
      renderItem={({item, index, section}) => (
        <RowCell index={index} count={section.data.length}>
          {renderRow(item)}
        </RowCell>
      )}
      renderSectionHeader={({section}) => (
        <View style={styles.sectionHeader}>
          {section.title ? <SectionTitle>{section.title}</SectionTitle> : null}
        </View>
      )}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      windowSize={7}
      style={styles.list}
      contentContainerStyle={[
        styles.content,
        {paddingBottom: spacing.lg + bottomInset},
      ]}
      {...listProps}
    />
  );
};

const styles = StyleSheet.create({
  list: {flex: 1},
  content: {flexGrow: 1, paddingHorizontal: spacing.lg},
  sectionHeader: {paddingVertical: spacing.sm},
});

export default RowList;
