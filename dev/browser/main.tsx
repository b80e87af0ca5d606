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
createRoot(rootElement).render(<BrowserShell />);
