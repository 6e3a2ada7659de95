import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

/**
 * The state of one Sheet, which takes `props`. `close(onHidden)` runs `onHidden` after the closing animation,
 * the first moment at which iOS can present another sheet or a system dialog.
 */
export function useSheet() {
  const [visible, setVisible] = useState(false);
  const onHiddenRef = useRef(null);

  function open() {
    Keyboard.dismiss();
    setVisible(true);
  }

  function close(onHidden) {
    onHiddenRef.current = onHidden;
    setVisible(false);
  }

  function handleHidden() {
    const onHidden = onHiddenRef.current;
    onHiddenRef.current = null;
    onHidden?.();
  }

  return { open, close, props: { visible, onClose: () => setVisible(false), onHidden: handleHidden } };
}
