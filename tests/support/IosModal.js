import {
  createContext,
  createElement,
  useContext,
  useEffect,
  useRef,
  useState,
} from 'react';

const DISMISSAL_DURATION_MS = 20;

// The app's root and each modal can present one modal at a time.
const PresenterContext = createContext({isPresenting: false});

/**
 * Replaces React Native's Jest mock of Modal, which never calls `onDismiss`. As
 * on iOS, the content stays until the native dismissal ends after `visible`
 * turns false, and `onDismiss` is called then.
 */
export default function IosModal({visible, onDismiss, children}) {
  const [isPresented, setIsPresented] = useState(visible);
  const presenter = useContext(PresenterContext);
  const [ownPresenter] = useState({isPresenting: false});
  const onDismissRef = useRef(null);
  onDismissRef.current = onDismiss;

  if (visible && !isPresented) {
    setIsPresented(true);
  }

  useEffect(() => {
    if (isPresented) {
      if (presenter.isPresenting) {
        throw new Error('iOS cannot present a modal beside one that is open.');
      }
      presenter.isPresenting = true;
      return () => {
        presenter.isPresenting = false;
      };
    }
  }, [isPresented, presenter]);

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
    ? createElement(
        'Modal',
        {testID: 'modal'},
        createElement(PresenterContext, {value: ownPresenter}, children),
      )
    : null;
}
