import { Alert } from 'react-native';

import { dialogs } from './dialogs';

function showDeleteDialog() {
  const alert = jest.spyOn(Alert, 'alert');
  const result = dialogs.showDialog({
    title: 'Delete this appearance?',
    actions: [{ value: 'delete', label: 'Delete', isDestructive: true }],
    cancelLabel: 'Cancel',
  });
  const [, , [cancelButton, deleteButton], options] = alert.mock.lastCall;
  return { result, cancelButton, deleteButton, options };
}

test('styles the cancel and destructive buttons', () => {
  expect(showDeleteDialog()).toMatchObject({
    cancelButton: { text: 'Cancel', style: 'cancel' },
    deleteButton: { text: 'Delete', style: 'destructive' },
  });
});

test('resolves with the value of the pressed action', async () => {
  const { result, deleteButton } = showDeleteDialog();

  deleteButton.onPress();

  expect(await result).toBe('delete');
});

test('resolves with null on cancel', async () => {
  const { result, cancelButton } = showDeleteDialog();

  cancelButton.onPress();

  expect(await result).toBeNull();
});

test("resolves with null on Android's back button", async () => {
  const { result, options } = showDeleteDialog();

  options.onDismiss();

  expect(await result).toBeNull();
});
