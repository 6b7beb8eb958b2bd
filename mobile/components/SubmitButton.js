import { StyleSheet, View } from 'react-native';

import { isRetryableError } from '../api/errors';
import { getErrorMessage } from '../utils/errorMessages';
import Notice from './Notice';
import OfflineHint from './OfflineHint';
import WriteButton from './WriteButton';

/** The main button of a form, sheet or dialog, with its failed and offline states. */
export default function SubmitButton({ label, error, ...props }) {
  return (
    <View style={styles.container}>
      {error && <Notice tone="error" message={getErrorMessage(error)} />}
      <WriteButton label={isRetryableError(error) ? 'Retry' : label} {...props} />
      <OfflineHint />
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: 12 } });
