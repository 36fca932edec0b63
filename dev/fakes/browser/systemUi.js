// What the operating system draws on a tablet: the biometric prompt, the picker and the share sheet.
import {ErrorCode} from 'services/errorCodes';
import {AUTHENTICATION_SUCCESS} from '../keychain';

const PROMPT_BUTTONS = {
  Recognise: AUTHENTICATION_SUCCESS,
  Reject: ErrorCode.AUTHENTICATION_REJECTED,
  Cancel: ErrorCode.CANCELLED,
};

const createElement = (tagName, properties) =>
  Object.assign(document.createElement(tagName), properties);

export function showBiometricPrompt(promptTitle) {
  const dialog = createElement('dialog', {
    className: 'system-prompt',
    ariaLabel: 'Biometric prompt',
  });
  dialog.append(
    createElement('p', {textContent: promptTitle}),
    ...Object.entries(PROMPT_BUTTONS).map(([textContent, result]) =>
      createElement('button', {
        textContent,
        onclick: () => dialog.close(result),
      }),
    ),
  );
  document.body.append(dialog);
  dialog.showModal();
  return new Promise(resolve => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(dialog.returnValue || ErrorCode.CANCELLED);
    };
  });
}

/** Resolves with the chosen `File` objects, or with none on cancel. */
export function showFileInput({accept, multiple}) {
  const input = createElement('input', {type: 'file', accept, multiple});
  return new Promise(resolve => {
    input.onchange = () => resolve([...input.files]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}

export async function writeToClipboard({text, html}) {
  // A browser refuses the clipboard to a window that lacks focus; a tablet never does.
  if (document.hasFocus()) {
    await navigator.clipboard.write([
      new ClipboardItem({'text/plain': text, ...(html && {'text/html': html})}),
    ]);
  }
}

export function downloadSharedFile({path, mimeType, bytes}) {
  const href = URL.createObjectURL(new Blob([bytes], {type: mimeType}));
  createElement('a', {href, download: path.split('/').at(-1)}).click();
  URL.revokeObjectURL(href);
}
