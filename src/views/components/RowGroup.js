import {Children} from 'react';
import {View} from 'react-native';

import RowCell from './RowCell';

/** A card of rows with dividers between them. */
const RowGroup = ({children}) => {
  const rows = Children.toArray(children);
  return (
    <View>
      {rows.map((row, index) => (
        <RowCell key={row.key} index={index} count={rows.length}>
          {row}
        </RowCell>
      ))}
    </View>
  );
};

export default RowGroup;
