import {useState} from 'react';

/** Returns the torch's state and the Header action that toggles it. */
export const useTorch = () => {
  const [isTorchOn, setIsTorchOn] = useState(false);
  const torchAction = {
    icon: isTorchOn ? 'flashlight-off' : 'flashlight',
    label: isTorchOn ? 'Turn torch off' : 'Turn torch on',
    onPress: () => setIsTorchOn(!isTorchOn),
  };
  return {isTorchOn, torchAction};
};
