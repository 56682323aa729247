import {useRef, useState} from 'react';

import {parseKey, parseSerial} from '../../controller/controllerCode';
import Button from '../components/Button';
import Card from '../components/Card';
import Content from '../components/Content';
import Footer from '../components/Footer';
import Hint from '../components/Hint';
import TextField from '../components/TextField';

const CODE_INPUT_PROPS = {
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
};

/** A screen's body and footer for typing a label. Calls `onSubmit({serial, key})`. */
const CodeForm = ({initialSerial = '', onSubmit}) => {
  const keyInputRef = useRef(null);
  const [serialText, setSerialText] = useState(initialSerial);
  const [keyText, setKeyText] = useState('');
  const [areErrorsShown, setAreErrorsShown] = useState(false);
  const serial = parseSerial(serialText);
  const key = parseKey(keyText);

  const handleSubmit = () => {
    setAreErrorsShown(true);
    if (serial !== null && key !== null) {
      onSubmit({serial, key});
    }
  };

  return (
    <>
      <Content>
        <Card>
          <Hint>Both are printed beside the QR code on the label.</Hint>
          <TextField
            {...CODE_INPUT_PROPS}
            label="Serial"
            placeholder="PX-0000-00000"
            value={serialText}
            error={
              areErrorsShown &&
              serial === null &&
              'A serial has 4 to 20 letters, digits or hyphens'
            }
            autoFocus={initialSerial === ''}
            returnKeyType="next"
            submitBehavior="submit"
            onChangeText={setSerialText}
            onSubmitEditing={() => keyInputRef.current.focus()}
          />
          <TextField
            {...CODE_INPUT_PROPS}
            ref={keyInputRef}
            label="Key"
            placeholder="XXXX-XXXX-XXXX-XXXX"
            value={keyText}
            error={
              areErrorsShown &&
              key === null &&
              'A key has 16 letters or digits and never contains a U'
            }
            autoFocus={initialSerial !== ''}
            returnKeyType="go"
            onChangeText={setKeyText}
            onSubmitEditing={handleSubmit}
          />
        </Card>
      </Content>
      <Footer>
        <Button title="Connect" icon="bluetooth" onPress={handleSubmit} />
      </Footer>
    </>
  );
};

export default CodeForm;
