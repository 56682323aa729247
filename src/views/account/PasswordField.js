import {useState} from 'react';

import IconButton from '../components/IconButton';
import TextField from '../components/TextField';

const PasswordField = (inputProps) => {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      {...inputProps}
      label="Password"
      autoComplete="current-password"
      secureTextEntry={!isVisible}
      accessory={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? 'Hide password' : 'Show password'}
          color="textSecondary"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
};

export default PasswordField;
