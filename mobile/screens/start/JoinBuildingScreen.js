import { StyleSheet } from 'react-native';

import limits from '../../api/limits.json';
import FormScreen from '../../components/FormScreen';
import SubmitButton from '../../components/SubmitButton';
import TextField from '../../components/TextField';
import { useJoinBuildingMutation } from '../../hooks/buildings';
import { useForm } from '../../hooks/useForm';
import { reportSuccess } from '../../services/feedback';
import { FONTS } from '../../theme';
import { fields } from '../../utils/validation';

export default function JoinBuildingScreen() {
  const joinBuilding = useJoinBuildingMutation();
  const form = useForm({
    fields: { inviteCode: fields.inviteCode },
    async onSubmit(values) {
      const building = await joinBuilding.mutateAsync(values);
      reportSuccess(`Welcome to ${building.name}`);
    },
  });
  return (
    <FormScreen
      title="Join with code"
      icon="key-outline"
      introduction="Any neighbour who uses Nextbay can give you your building's code."
      action={<SubmitButton label="Join building" {...form.submitProps} />}
    >
      <TextField
        autoFocus
        label="Invitation code"
        hint={`${limits.INVITE_CODE_LENGTH} letters and digits.`}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        maxFontSizeMultiplier={1.4}
        style={styles.code}
        {...form.getFieldProps('inviteCode')}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: FONTS.bold, fontSize: 22, letterSpacing: 3, textAlign: 'center' },
});
