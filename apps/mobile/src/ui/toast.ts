import { toast } from 'sonner-native';

const ERROR_TOAST_DURATION_MS = 6000;

interface ToastOptions {
  description?: string;
  action?: { label: string; onClick: () => void };
}

export function showSuccessToast(message: string, options?: ToastOptions): void {
  toast.success(message, options);
}

export function showInfoToast(message: string, options?: ToastOptions): void {
  toast.info(message, options);
}

export function showErrorToast(message: string, options?: ToastOptions): void {
  toast.error(message, { duration: ERROR_TOAST_DURATION_MS, ...options });
}
