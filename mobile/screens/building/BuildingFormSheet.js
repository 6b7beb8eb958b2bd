import BottomSheet from '../../components/BottomSheet';
import BuildingFields from '../../components/BuildingFields';
import SubmitButton from '../../components/SubmitButton';
import { useUpdateBuildingMutation } from '../../hooks/buildings';
import { useForm } from '../../hooks/useForm';
import { completeSheet } from '../../services/feedback';
import { fields } from '../../utils/validation';

export default function BuildingFormSheet({ building }) {
  const updateBuilding = useUpdateBuildingMutation();
  const form = useForm({
    fields: { name: fields.buildingName, streetLabel: fields.streetLabel },
    initialValues: building,
    async onSubmit(values) {
      await updateBuilding.mutateAsync({ id: building.id, ...values });
      completeSheet('Building saved');
    },
  });
  return (
    <BottomSheet
      title="Edit building"
      hasUnsavedInput={form.isDirty}
      isSubmitting={form.submitProps.isLoading}
      footer={<SubmitButton label="Save" {...form.submitProps} />}
    >
      <BuildingFields form={form} />
    </BottomSheet>
  );
}
