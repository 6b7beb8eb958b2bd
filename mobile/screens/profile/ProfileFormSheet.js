import BottomSheet from '../../components/BottomSheet';
import ProfileFields from '../../components/ProfileFields';
import SubmitButton from '../../components/SubmitButton';
import { useUpdateUserMutation } from '../../hooks/account';
import { useForm } from '../../hooks/useForm';
import { completeSheet } from '../../services/feedback';
import { fields } from '../../utils/validation';

export default function ProfileFormSheet({ user }) {
  const updateUser = useUpdateUserMutation();
  const form = useForm({
    fields: { displayName: fields.displayName, apartment: fields.apartment },
    initialValues: user,
    async onSubmit(values) {
      await updateUser.mutateAsync(values);
      completeSheet('Profile saved');
    },
  });
  return (
    <BottomSheet
      title="Edit profile"
      subtitle="All that your neighbours see"
      hasUnsavedInput={form.isDirty}
      isSubmitting={form.submitProps.isLoading}
      footer={<SubmitButton label="Save" {...form.submitProps} />}
    >
      <ProfileFields form={form} />
    </BottomSheet>
  );
}
