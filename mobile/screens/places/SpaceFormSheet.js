import { isRetryableError } from '../../api/errors';
import BottomSheet from '../../components/BottomSheet';
import SubmitButton from '../../components/SubmitButton';
import TextField from '../../components/TextField';
import { useCreateSpaceMutation, useUpdateSpaceMutation } from '../../hooks/spaces';
import { useClientId } from '../../hooks/useClientId';
import { useForm } from '../../hooks/useForm';
import { completeSheet } from '../../services/feedback';
import { fields } from '../../utils/validation';

/** Edits `space`, or adds a space if there is none. */
export default function SpaceFormSheet({ space }) {
  const newId = useClientId();
  const createSpace = useCreateSpaceMutation();
  const updateSpace = useUpdateSpaceMutation();

  async function saveSpace(body) {
    if (space) return updateSpace.mutateAsync(body);
    const isRetry = isRetryableError(createSpace.error);
    const createdSpace = await createSpace.mutateAsync(body);
    // A retry can return the row of the first attempt, without the edits made since.
    return isRetry ? updateSpace.mutateAsync(body) : createdSpace;
  }

  const form = useForm({
    fields: { label: fields.spaceLabel, note: fields.spaceNote },
    initialValues: space,
    async onSubmit(values) {
      const { label } = await saveSpace({ id: space?.id ?? newId, ...values });
      completeSheet(`${label} ${space ? 'saved' : 'added'}`);
    },
  });
  const noteProps = form.getFieldProps('note');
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
        {...noteProps}
        // The field wraps, but the server stores a note without line breaks.
        onChangeText={(text) => noteProps.onChangeText(text.replace(/[\r\n]+/g, ' '))}
      />
    </BottomSheet>
  );
}
