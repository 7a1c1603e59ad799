import { Alert } from 'react-native';

import type { AlertService } from '@/src/services/services';

export const alertService: AlertService = {
  showAlert({ title, message, buttons }) {
    return new Promise((resolve) => {
      Alert.alert(
        title,
        message,
        buttons.map(({ id, label, style }) => ({ text: label, style, onPress: () => resolve(id) })),
        // Android dismisses an alert on Back, on a tap outside it, and when another replaces it.
        { cancelable: true, onDismiss: () => resolve(null) }
      );
    });
  },
};
