import type {
  AuthenticationResult,
  DeviceAuthenticator,
} from '@withal/core/services';
import { getPreviewSetting } from '../previewSettings';

const PROMPT_HTML = `
  <form method="dialog">
    <p>Simulated device prompt</p>
    <button value="success">Authenticate</button>
    <button value="failed">Fail</button>
    <button value="lockedOut">Lock out</button>
    <button value="cancelled">Dismiss</button>
  </form>`;

const showPrompt = (promptTitle: string): Promise<AuthenticationResult> =>
  new Promise((resolve) => {
    const dialog = document.createElement('dialog');
    dialog.className = 'authentication-prompt';
    dialog.ariaLabel = promptTitle;
    dialog.innerHTML = PROMPT_HTML;
    dialog.onclose = () => {
      dialog.remove();
      resolve((dialog.returnValue || 'cancelled') as AuthenticationResult);
    };
    document.body.append(dialog);
    dialog.showModal();
  });

const hasPasscode = async (): Promise<boolean> =>
  !getPreviewSetting('isPasscodeMissing');

export const authenticator: DeviceAuthenticator = {
  hasPasscode,
  authenticate: async (promptTitle) =>
    (await hasPasscode()) ? showPrompt(promptTitle) : 'noPasscode',
  deleteCredential: async () => undefined,
};
