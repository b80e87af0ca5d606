import { execSync } from 'node:child_process';

export default function buildPreview() {
  execSync('npx vite build --config dev/vite.config.mts --logLevel error', {
    stdio: 'inherit',
  });
}
