import type { LocalNotification } from '../../src/platform/notifications';

const BANNER_DURATION_MS = 10_000;

function createTextElement(tagName: string, text: string): HTMLElement {
  const element = document.createElement(tagName);
  element.textContent = text;
  return element;
}

/** Imitates a system permission alert. Resolves to whether the user chose Allow. */
export function showPermissionAlert(
  title: string,
  message: string,
): Promise<boolean> {
  const dialog = document.createElement('dialog');
  dialog.className = 'system-alert';
  dialog.ariaLabel = title;
  const buttons = ['Don’t Allow', 'Allow'].map(label => {
    const button = createTextElement('button', label);
    button.onclick = () => dialog.close(label);
    return button;
  });
  dialog.append(
    createTextElement('strong', title),
    createTextElement('span', message),
    ...buttons,
  );
  document.body.append(dialog);
  dialog.showModal();

  return new Promise(resolve => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(dialog.returnValue === 'Allow');
    };
  });
}

/** Imitates a system notification banner. */
export function showNotificationBanner(
  { title, body }: LocalNotification,
  onPress: () => void,
): void {
  const banner = document.createElement('button');
  banner.className = 'system-banner';
  banner.append(
    createTextElement('strong', title),
    createTextElement('span', body),
  );
  banner.onclick = () => {
    banner.remove();
    onPress();
  };
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}
