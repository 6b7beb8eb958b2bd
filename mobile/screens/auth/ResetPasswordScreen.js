import limits from '../../api/limits.json';
import FormScreen from '../../components/FormScreen';
import SubmitButton from '../../components/SubmitButton';
import TextField from '../../components/TextField';
import WriteButton from '../../components/WriteButton';
import {
  useForgotPasswordMutation,
  useResetPasswordMutation,
  useSignInMutation,
} from '../../hooks/auth';
import { useForm } from '../../hooks/useForm';
import { reportFailure, reportSuccess } from '../../services/feedback';
import { fields } from '../../utils/validation';
import PasswordField from './PasswordField';

export default function ResetPasswordScreen({ route }) {
  const { email } = route.params;
  const forgotPassword = useForgotPasswordMutation();
  const resetPassword = useResetPasswordMutation();
  const signIn = useSignInMutation();
  const form = useForm({
    fields: { resetCode: fields.resetCode, password: fields.newPassword },
    async onSubmit({ resetCode, password }) {
      // The code works once, so a retry after a failed sign-in must not send it again.
      if (!resetPassword.isSuccess) await resetPassword.mutateAsync({ email, resetCode, password });
      await signIn.mutateAsync({ email, password });
      reportSuccess('Password changed');
    },
  });

  function resendCode() {
    forgotPassword.mutate(
      { email },
      { onSuccess: () => reportSuccess('A new code is on its way'), onError: reportFailure },
    );
  }

  return (
    <FormScreen
      title="Choose a new password"
      icon="lock-closed-outline"
      introduction={`If ${email} has an account, a code is on its way. It works for ${limits.RESET_CODE_LIFETIME_MINUTES} minutes.`}
      hasUnsavedInput={form.isDirty}
      link={
        <WriteButton
          isCompact
          label="Send a new code"
          variant="text"
          isLoading={forgotPassword.isPending}
          onPress={resendCode}
        />
      }
      action={<SubmitButton label="Change password" {...form.submitProps} />}
    >
      <TextField
        label="Code from the e-mail"
        inputMode="numeric"
        autoComplete="one-time-code"
        {...form.getFieldProps('resetCode')}
      />
      <PasswordField isNew label="New password" {...form.getFieldProps('password')} />
    </FormScreen>
  );
}
