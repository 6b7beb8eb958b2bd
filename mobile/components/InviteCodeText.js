import { StyleSheet, View } from 'react-native';

import { formatInviteCode, spellInviteCode } from '../utils/inviteCode';
import AppText from './AppText';

export default function InviteCodeText({ inviteCode }) {
  return (
    <View accessible role="img" aria-label={`Invitation code: ${spellInviteCode(inviteCode)}`}>
      <AppText variant="secondary" align="center">
        Invitation code
      </AppText>
      <AppText
        variant="title"
        color="wordmark"
        align="center"
        maxFontSizeMultiplier={1.5}
        style={styles.code}
      >
        {formatInviteCode(inviteCode)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ code: { fontSize: 34, lineHeight: 44, letterSpacing: 3 } });
