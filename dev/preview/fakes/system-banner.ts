const BANNER_DURATION_MS = 8000;
const BANNER_CLASS = 'system-banner';

interface SystemBanner {
  title: string;
  body: string;
  onPress?: () => void;
}

/** Imitates the operating system's banner, which is drawn outside the app's React tree. */
export function showSystemBanner({ title, body, onPress }: SystemBanner): void {
  dismissSystemBanner();
  const banner = Object.assign(document.createElement('button'), { className: BANNER_CLASS });
  banner.append(Object.assign(document.createElement('strong'), { textContent: title }), body);
  banner.addEventListener('click', () => {
    banner.remove();
    onPress?.();
  });
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}

export function dismissSystemBanner(): void {
  document.querySelector(`.${BANNER_CLASS}`)?.remove();
}
