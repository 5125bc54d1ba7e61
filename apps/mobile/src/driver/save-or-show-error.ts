import { showErrorToast } from '../ui/toast';

/**
 * Runs a write to the local database and returns whether it succeeded. The write throws on a full disk, and an
 * uncaught error in an event handler terminates a release build.
 */
export function saveOrShowError(write: () => void): boolean {
  try {
    write();
    return true;
  } catch {
    showErrorToast("Couldn't save that on this phone. Free up some storage and try again.");
    return false;
  }
}
