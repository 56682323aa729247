import {useEffect, useRef, useState} from 'react';

// Long enough to scroll to a row, lift the thumb and press it.
const RELEASE_DELAY_MS = 2000;

/**
 * Returns `[shownValue, touchProps]`. `shownValue` follows `value`, except
 * while the list with `touchProps` is touched and shortly after.
 */
export const useFrozenOnTouch = (value) => {
  const [frozenValue, setFrozenValue] = useState(null);
  const timeoutRef = useRef(null);
  const shownValue = frozenValue ?? value;

  useEffect(() => () => clearTimeout(timeoutRef.current), []);

  const freezeValue = () => {
    clearTimeout(timeoutRef.current);
    setFrozenValue(shownValue);
  };
  const scheduleRelease = () => {
    clearTimeout(timeoutRef.current);
    timeoutRef.current = setTimeout(
      () => setFrozenValue(null),
      RELEASE_DELAY_MS,
    );
  };

  return [
    shownValue,
    {
      onTouchStart: freezeValue,
      onTouchEnd: scheduleRelease,
      // A native scroll cancels the touch when it takes over.
      onTouchCancel: scheduleRelease,
      onScrollBeginDrag: freezeValue,
      onScrollEndDrag: scheduleRelease,
    },
  ];
};
