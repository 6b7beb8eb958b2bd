import BottomSheet from '../../components/BottomSheet';
import SubmitButton from '../../components/SubmitButton';
import TextField from '../../components/TextField';
import { useCreateSpaceMutation, useUpdateSpaceMutation } from '../../hooks/spaces';
import { useClientId } from '../../hooks/useClientId';
import { useForm } from '../../hooks/useForm';
import { completeSheet } from '../../utils/feedback';
import { fields } from '../../utils/validation';

/** Edits `space`, or adds a space if there is none. */
export default function SpaceFormSheet({ space }) {
  const newId = useClientId();
  const createSpace = useCreateSpaceMutation();
  const updateSpace = useUpdateSpaceMutation();
  const form = useForm({
    fields: { label: fields.spaceLabel, note: fields.spaceNote },
    initialValues: space,
    async onSubmit(values) {
      const mutation = space ? updateSpace : createSpace;
      const { label } = await mutation.mutateAsync({ id: space?.id ?? newId, ...values });
      completeSheet(`${label} ${space ? 'saved' : 'added'}`);
    },
  });
  return (
    <BottomSheet
      title={space ? 'Edit space' : 'Add space'}
      hasUnsavedInput={form.isDirty}
      isSubmitting={form.submitProps.isLoading}
      footer={<SubmitButton label="Save" {...form.submitProps} />}
    >
      <TextField
        label="Label"
        placeholder="For example P-3"
        hint="The number or name painted on the bay."
        autoCorrect={false}
        {...form.getFieldProps('label')}
      />
      <TextField
        multiline
        label="Note (optional)"
        hint="Helps a driver find the space."
        {...form.getFieldProps('note')}
      />
    </BottomSheet>
  );
}
