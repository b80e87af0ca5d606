import { createRoot } from 'react-dom/client';
import { BrowserShell } from './BrowserShell';

const rootElement = document.getElementById('root');
if (rootElement === null) {
  throw new Error('index.html has no element with id "root"');
}
createRoot(rootElement).render(<BrowserShell />);
