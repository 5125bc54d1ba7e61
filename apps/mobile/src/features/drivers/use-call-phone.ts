import { usePlatform } from '../../platform/platform-context';
import { showInfoToast } from '../../ui/toast';

/** Starts a call. A tablet without a phone app shows the number instead. */
export function useCallPhone(): (phone: string) => void {
  const { links } = usePlatform();
  return (phone) => {
    void links.openUrl(`tel:${phone.replace(/[^\d+]/g, '')}`).then((isOpened) => {
      if (!isOpened) showInfoToast(phone, { description: "This device can't make calls. Dial the number on a phone." });
    });
  };
}
