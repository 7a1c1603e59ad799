import type { AlertService } from '@/src/services/services';

const DIALOG_STYLE =
  'margin:auto;width:280px;padding:16px;border-radius:14px;text-align:center;font:15px system-ui';
const BUTTON_STYLE = 'display:block;width:100%;padding:10px;font-size:17px';

function createTextElement(tagName: 'p' | 'button', text: string, style: string): HTMLElement {
  const element = document.createElement(tagName);
  element.textContent = text;
  element.style.cssText = style;
  return element;
}

export const browserAlerts: AlertService = {
  showAlert({ title, message = '', buttons }) {
    const dialog = document.createElement('dialog');
    dialog.style.cssText = DIALOG_STYLE;
    dialog.append(
      createTextElement('p', title, 'font-size:17px;font-weight:600'),
      createTextElement('p', message, 'margin:4px 0 8px')
    );
    for (const { id, label, style } of buttons) {
      const color = style === 'destructive' ? '#D70015' : '#0066CC';
      const button = createTextElement('button', label, `${BUTTON_STYLE};color:${color}`);
      button.onclick = () => dialog.close(id);
      dialog.append(button);
    }
    document.body.append(dialog);
    dialog.showModal();

    return new Promise((resolve) => {
      dialog.onclose = () => {
        dialog.remove();
        resolve(buttons.find(({ id }) => id === dialog.returnValue)?.id ?? null);
      };
    });
  },
};
