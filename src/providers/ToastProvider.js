import {createContext, useCallback, useContext, useState} from 'react';
import Toast from '@components/feedback/Toast';

const ToastContext = createContext(null);

export function ToastProvider({children}) {
  const [toast, setToast] = useState({id: 0, content: null});

  const showToast = useCallback(
    content => setToast(({id}) => ({id: id + 1, content})),
    [],
  );
  const hideToast = useCallback(() => showToast(null), [showToast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast.content && (
        <Toast key={toast.id} {...toast.content} onHide={hideToast} />
      )}
    </ToastContext>
  );
}

/**
 * Returns `showToast({title, message, tone, action: {label, onPress}})`.
 * `showToast(null)` hides the current toast.
 */
export function useToast() {
  return useContext(ToastContext);
}
