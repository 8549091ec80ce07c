import {useCallback, useRef, useState} from 'react';

const doNothing = () => {};

/**
 * Controls a Sheet that its parent mounts to open and unmounts in `onClosed`.
 *
 * `closeThen(callback)` runs `callback` once the sheet has left the screen. iOS
 * refuses to present a share sheet or another modal any earlier.
 */
export function useSheet(onClosed) {
  const [isVisible, setIsVisible] = useState(true);
  const callbackRef = useRef(null);

  // Only the first request counts: work that ends after Close starts nothing.
  const closeThen = useCallback(callback => {
    callbackRef.current ??= callback ?? doNothing;
    setIsVisible(false);
  }, []);

  const close = useCallback(() => closeThen(doNothing), [closeThen]);

  const handleHidden = () => {
    onClosed();
    callbackRef.current?.();
  };

  return {isVisible, close, closeThen, handleHidden};
}
