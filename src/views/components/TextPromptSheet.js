import {useState} from 'react';

import Button from './Button';
import ButtonRow from './ButtonRow';
import Sheet from './Sheet';
import TextField from './TextField';

/** Asks for one text of 1 to `maxLength` characters, and submits it trimmed. */
const TextPromptSheet = ({
  title,
  message,
  label,
  initialText = '',
  maxLength,
  submitTitle = 'Save',
  onSubmit,
  onCancel,
}) => {
  const [text, setText] = useState(initialText);
  const [error, setError] = useState(null);

  const handleSubmit = () => {
    const trimmedText = text.trim();
    if (trimmedText === '') {
      setError(`Enter a ${label.toLowerCase()}`);
    } else if (trimmedText.length > maxLength) {
      setError(`Use at most ${maxLength} characters`);
    } else {
      onSubmit(trimmedText);
    }
  };

  return (
    <Sheet
      title={title}
      message={message}
      hasUnsavedText={text !== initialText}
      onClose={onCancel}
    >
      <TextField
        label={label}
        // Uncontrolled, because a Sheet's children get props a render late.
        defaultValue={initialText}
        error={error}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={(newText) => {
          setText(newText);
          setError(null);
        }}
        onSubmitEditing={handleSubmit}
      />
      <ButtonRow>
        <Button title="Cancel" variant="secondary" onPress={onCancel} />
        <Button title={submitTitle} onPress={handleSubmit} />
      </ButtonRow>
    </Sheet>
  );
};

export default TextPromptSheet;
