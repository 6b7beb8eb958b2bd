import Button from '../../components/Button';
import FormScreen from '../../components/FormScreen';
import ProfileFields from '../../components/ProfileFields';
import SubmitButton from '../../components/SubmitButton';
import { useSignUpMutation } from '../../hooks/auth';
import { useForm } from '../../hooks/useForm';
import { fields } from '../../utils/validation';
import EmailField from './EmailField';
import PasswordField from './PasswordField';

export default function SignUpScreen({ navigation }) {
  const signUp = useSignUpMutation();
  const form = useForm({
    fields: {
      displayName: fields.displayName,
      apartment: fields.apartment,
      email: fields.email,
      password: fields.newPassword,
    },
    onSubmit: signUp.mutateAsync,
  });
  return (
    <FormScreen
      title="Create an account"
      introduction="Nextbay is free. Your neighbours see only your name and apartment."
      hasUnsavedInput={form.isDirty}
      link={
        <Button
          isCompact
          label="What Nextbay stores"
          icon="lock-closed-outline"
          variant="text"
          onPress={() => navigation.navigate('Privacy')}
        />
      }
      action={<SubmitButton label="Sign up" {...form.submitProps} />}
    >
      <ProfileFields form={form} />
      <EmailField {...form.getFieldProps('email')} />
      <PasswordField isNew {...form.getFieldProps('password')} />
    </FormScreen>
  );
}
