import TextField from './TextField';

export default function BuildingFields({ form }) {
  return (
    <>
      <TextField
        label="Building name"
        hint="What your neighbours call it."
        autoCapitalize="words"
        autoCorrect={false}
        {...form.getFieldProps('name')}
      />
      <TextField
        label="Street (optional)"
        hint="Never shown outside the building."
        autoComplete="street-address"
        autoCapitalize="words"
        {...form.getFieldProps('streetLabel')}
      />
    </>
  );
}
