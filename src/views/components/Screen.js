import {KeyboardAvoidingView} from 'react-native';

import {createStyleHook} from '../../assets/theme';

/**
 * The root of a screen: a Header, then a Content or a list, then a Footer.
 * Android draws edge to edge and does not resize the window for the keyboard,
 * so both platforms need the padding.
 */
const Screen = ({children}) => {
  const styles = useStyles();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {children}
    </KeyboardAvoidingView>
  );
};

const useStyles = createStyleHook((colors) => ({
  screen: {flex: 1, backgroundColor: colors.background},
}));

export default Screen;
