import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import BrandHeader from '../../components/BrandHeader';
import Button from '../../components/Button';
import Card from '../../components/Card';
import FormLayout from '../../components/FormLayout';
import StreetIllustration from '../../components/illustrations/StreetIllustration';
import Logo from '../../components/Logo';
import Notice from '../../components/Notice';
import SubmitButton from '../../components/SubmitButton';
import { useSignInMutation } from '../../hooks/auth';
import { useForm } from '../../hooks/useForm';
import { useIsCompactWindow } from '../../hooks/useIsCompactWindow';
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
  const isCompact = useIsCompactWindow();
  const signIn = useSignInMutation();
  const sessionEndMessage = SESSION_END_MESSAGES[useSessionStore((state) => state.endReason)];
  const isInvited = useBuildingStore((state) => state.pendingInviteCode !== null);
  const form = useForm({
    fields: { email: fields.email, password: fields.password },
    onSubmit: signIn.mutateAsync,
  });
  const actions = (
    <>
      <SubmitButton label="Sign in" {...form.submitProps} />
      <Button
        label="Create an account"
        variant="tonal"
        onPress={() => navigation.navigate('SignUp')}
      />
    </>
  );
  return (
    <FormLayout
      header={isCompact && <BrandHeader />}
      actions={actions}
      illustration={<StreetIllustration />}
    >
      <View style={styles.brand}>
        {!isCompact && (
          <>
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
          </>
        )}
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
        <Button
          isCompact
          label="Forgot password"
          variant="text"
          onPress={() => navigation.navigate('ForgotPassword', { email: form.values.email })}
          style={styles.link}
        />
      </Card>
    </FormLayout>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: 4, paddingHorizontal: 16 },
  wordmark: { fontSize: 38, lineHeight: 46 },
  form: { gap: 16, padding: 16, paddingBottom: 4 },
  link: { alignSelf: 'center', marginTop: -12 },
});
