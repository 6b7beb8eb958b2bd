import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import StreetIllustration from '../../components/illustrations/StreetIllustration';
import Logo from '../../components/Logo';
import Notice from '../../components/Notice';
import ScrollScreen from '../../components/ScrollScreen';
import SubmitButton from '../../components/SubmitButton';
import { useSignInMutation } from '../../hooks/auth';
import { useForm } from '../../hooks/useForm';
import { useBuildingStore } from '../../stores/buildingStore';
import { useSessionStore } from '../../stores/sessionStore';
import { fields } from '../../utils/validation';
import EmailField from './EmailField';
import PasswordField from './PasswordField';

const SESSION_END_MESSAGES = {
  expired: 'You were signed out. Please sign in again.',
  deleted: 'Your account and its data have been deleted.',
};

export default function SignInScreen({ navigation }) {
  const signIn = useSignInMutation();
  const sessionEndMessage = SESSION_END_MESSAGES[useSessionStore((state) => state.endReason)];
  const isInvited = useBuildingStore((state) => state.pendingInviteCode !== null);
  const form = useForm({
    fields: { email: fields.email, password: fields.password },
    onSubmit: signIn.mutateAsync,
  });
  return (
    <ScrollScreen>
      <View style={styles.brand}>
        <Logo size={72} />
        <AppText
          role="heading"
          variant="wordmark"
          color="wordmark"
          allowFontScaling={false}
          style={styles.wordmark}
        >
          Nextbay
        </AppText>
        <AppText color="onSurfaceVariant" align="center">
          Borrow a neighbour's parking space, and lend yours while you're away.
        </AppText>
      </View>
      {sessionEndMessage && <Notice message={sessionEndMessage} />}
      {isInvited && (
        <Notice
          icon="mail-open-outline"
          title="You're invited."
          message="Sign in or create an account to join."
        />
      )}
      <Card style={styles.form}>
        <EmailField {...form.getFieldProps('email')} />
        <PasswordField {...form.getFieldProps('password')} />
        <View>
          <SubmitButton label="Sign in" {...form.submitProps} />
          <Button
            isCompact
            label="Forgot password"
            variant="text"
            onPress={() => navigation.navigate('ForgotPassword', { email: form.values.email })}
          />
        </View>
      </Card>
      <Button
        label="Create an account"
        variant="tonal"
        onPress={() => navigation.navigate('SignUp')}
      />
      <View aria-hidden style={styles.backdrop}>
        <StreetIllustration />
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: 4, paddingHorizontal: 16 },
  wordmark: { fontSize: 38, lineHeight: 46 },
  form: { gap: 16, padding: 16, paddingBottom: 4 },
  backdrop: { flexGrow: 1, justifyContent: 'flex-end' },
});
