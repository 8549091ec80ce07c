import {createElement, useEffect, useRef, useState} from 'react';

const DISMISSAL_DURATION_MS = 20;

/**
 * Replaces React Native's Jest mock of Modal, which never calls `onDismiss`. As
 * on iOS, the content stays until the native dismissal ends after `visible`
 * turns false, and `onDismiss` is called then.
 */
export default function IosModal({visible, onDismiss, children}) {
  const [isPresented, setIsPresented] = useState(visible);
  const onDismissRef = useRef(null);
  onDismissRef.current = onDismiss;

  if (visible && !isPresented) {
    setIsPresented(true);
  }

  useEffect(() => {
    if (isPresented && !visible) {
      const timer = setTimeout(() => {
        setIsPresented(false);
        onDismissRef.current?.();
      }, DISMISSAL_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [isPresented, visible]);

  return isPresented
    ? createElement('Modal', {testID: 'modal'}, children)
    : null;
}
