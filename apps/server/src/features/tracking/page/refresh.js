// Replaces the page's content with a newer rendering until the trip ends.
const REFRESH_INTERVAL_MS = 10_000;

async function refreshContent() {
  const main = document.querySelector('main');
  if (document.hidden || !main.querySelector('[data-live]')) return;
  const response = await fetch(location.href).catch(() => undefined);
  const page = new DOMParser().parseFromString((await response?.text()) ?? '', 'text/html');
  const nextMain = page.querySelector('main');
  document.querySelector('.connection').hidden = nextMain !== null;
  if (!nextMain || nextMain.isEqualNode(main)) return;
  main.replaceChildren(...nextMain.childNodes);
  document.title = page.title;
}

setInterval(refreshContent, REFRESH_INTERVAL_MS);
document.addEventListener('visibilitychange', refreshContent);
