import { Alert } from 'react-native';

import { alertService } from './alertService';

jest.mock('react-native', () => ({ Alert: { alert: jest.fn() } }));

function showDeleteAlert() {
  const result = alertService.showAlert({
    title: 'Delete tape?',
    message: 'You can recover it later.',
    buttons: [
      { id: 'cancel', label: 'Cancel', style: 'cancel' },
      { id: 'delete', label: 'Delete', style: 'destructive' },
    ],
  });
  const [title, message, buttons, options] = Alert.alert.mock.lastCall;
  return { result, title, message, buttons, options };
}

it("shows a native alert that Android's back button can dismiss", () => {
  expect(showDeleteAlert()).toMatchObject({
    title: 'Delete tape?',
    message: 'You can recover it later.',
    buttons: [
      { text: 'Cancel', style: 'cancel' },
      { text: 'Delete', style: 'destructive' },
    ],
    options: { cancelable: true },
  });
});

it("resolves with the pressed button's id, even if a dismissal follows", async () => {
  const { result, buttons, options } = showDeleteAlert();

  buttons[1].onPress();
  options.onDismiss();

  expect(await result).toBe('delete');
});

it('resolves with null when the alert is dismissed', async () => {
  const { result, options } = showDeleteAlert();

  options.onDismiss();

  expect(await result).toBeNull();
});
