import { AccessibilityInfo } from 'react-native';
import { toast } from 'sonner-native';

const show = (kind: 'success' | 'error' | 'info', duration: number) => (message: string) => {
  toast[kind](message, { duration });
  AccessibilityInfo.announceForAccessibility(message);
};

export const sayDone = show('success', 2500);
export const sayNote = show('info', 6000);
export const sayFailed = show('error', 6000);

/** Shows `message` for as long as the work takes. */
export const sayWhile = <T>(message: string, work: Promise<T>) => {
  const id = toast.loading(message, { duration: Infinity });
  return work.finally(() => toast.dismiss(id));
};
