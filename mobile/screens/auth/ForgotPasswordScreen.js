import FormScreen from '../../components/FormScreen';
import SubmitButton from '../../components/SubmitButton';
import { useForgotPasswordMutation } from '../../hooks/auth';
import { useForm } from '../../hooks/useForm';
import { fields } from '../../utils/validation';
import EmailField from './EmailField';

export default function ForgotPasswordScreen({ navigation, route }) {
  const forgotPassword = useForgotPasswordMutation();
  const form = useForm({
    fields: { email: fields.email },
    initialValues: route.params,
    async onSubmit({ email }) {
      await forgotPassword.mutateAsync({ email });
      navigation.navigate('ResetPassword', { email: email.trim() });
    },
  });
  return (
    <FormScreen
      title="Forgot password"
      icon="mail-outline"
      introduction="We'll e-mail you a code, so that you can choose a new password."
      action={<SubmitButton label="Send code" {...form.submitProps} />}
    >
      <EmailField {...form.getFieldProps('email')} />
    </FormScreen>
  );
}
