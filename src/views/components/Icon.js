import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons';

import {useColors} from '../../assets/theme';

const Icon = ({name, size = 24, color = 'text'}) => {
  const colors = useColors();
  return (
    <MaterialDesignIcons
      name={name}
      size={size}
      color={colors[color]}
      aria-hidden
    />
  );
};

export default Icon;
