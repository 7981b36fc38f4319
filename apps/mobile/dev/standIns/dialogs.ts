import type { Dialogs } from '../../src/types/device.types';
import { createElement } from './createElement';

export const dialogs: Dialogs = {
  showDialog({ title, message, actions, cancelLabel }) {
    const form = createElement('form', { method: 'dialog' }, [
      createElement('h2', { textContent: title }),
      createElement('p', { textContent: message, hidden: !message }),
      ...actions.map(({ value, label, isDestructive }) =>
        createElement('button', {
          value,
          textContent: label,
          className: isDestructive ? 'destructive' : '',
        }),
      ),
      createElement('button', { textContent: cancelLabel }),
    ]);
    const dialog = createElement(
      'dialog',
      { className: 'preview-dialog', role: 'alertdialog', ariaLabel: title },
      [form],
    );
    document.body.append(dialog);
    dialog.showModal();

    return new Promise(resolve => {
      dialog.addEventListener('close', () => {
        dialog.remove();
        const selectedAction = actions.find(
          action => action.value === dialog.returnValue,
        );
        resolve(selectedAction?.value ?? null);
      });
    });
  },
};
