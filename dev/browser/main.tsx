import { createRoot } from 'react-dom/client';
import { loadDevSettings } from '../devSettings';
import { BrowserShell } from './BrowserShell';
import { emulateFontScale } from './fontScale';

const rootElement = document.getElementById('root');
if (rootElement === null) {
  throw new Error('index.html has no element with id "root"');
}
const { fontScale } = await loadDevSettings();
if (fontScale !== 1) {
  emulateFontScale(fontScale);
}
// The browser slider caches its x position at layout, mid-animation, and measures again only after `resize`.
document.addEventListener('animationend', () =>
  window.dispatchEvent(new Event('resize')),
);
createRoot(rootElement).render(<BrowserShell />);
