import BuildingFields from '../../components/BuildingFields';
import FormScreen from '../../components/FormScreen';
import InfoLine from '../../components/InfoLine';
import SubmitButton from '../../components/SubmitButton';
import { useRegisterBuildingMutation } from '../../hooks/buildings';
import { useClientId } from '../../hooks/useClientId';
import { useForm } from '../../hooks/useForm';
import { formatTimeZone, getPhoneTimeZone } from '../../utils/timeFormat';
import { fields } from '../../utils/validation';

export default function RegisterBuildingScreen() {
  const id = useClientId();
  const registerBuilding = useRegisterBuildingMutation();
  const timeZone = getPhoneTimeZone();
  const form = useForm({
    fields: { name: fields.buildingName, streetLabel: fields.streetLabel },
    onSubmit: (values) => registerBuilding.mutateAsync({ id, timeZone, ...values }),
  });
  return (
    <FormScreen
      title="Register building"
      icon="business-outline"
      introduction="You need nobody's approval. You become the admin and get a code to pass on."
      hasUnsavedInput={form.isDirty}
      action={<SubmitButton label="Register" {...form.submitProps} />}
    >
      <BuildingFields form={form} />
      <InfoLine
        icon="globe-outline"
        text={`Time zone: ${formatTimeZone(timeZone)}. You can change it later.`}
      />
    </FormScreen>
  );
}
