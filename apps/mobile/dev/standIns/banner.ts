import { createElement } from './createElement';

const DISPLAY_DURATION_MS = 10_000;

interface Banner {
  /** A second banner with the same id replaces the first. */
  id: string;
  title: string;
  body: string;
  onPress?: () => void;
}

const container = createElement('section', {
  className: 'preview-banners',
  ariaLabel: 'System banners',
  ariaLive: 'polite',
});

/** Stands in for what a phone shows outside the app: notifications and other apps. */
export function showBanner({ id, title, body, onPress }: Banner): void {
  const elementId = `banner-${id}`;
  const banner = createElement('button', { id: elementId }, [
    createElement('strong', { textContent: title }),
    createElement('span', { textContent: body }),
  ]);
  banner.addEventListener('click', () => {
    banner.remove();
    onPress?.();
  });
  document.getElementById(elementId)?.remove();
  container.append(banner);
  document.body.append(container);
  setTimeout(() => banner.remove(), DISPLAY_DURATION_MS);
}
