import TextField from './TextField';

export default function ProfileFields({ form }) {
  return (
    <>
      <TextField
        label="Name"
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        {...form.getFieldProps('displayName')}
      />
      <TextField
        label="Apartment"
        placeholder="For example 4B"
        autoComplete="off"
        autoCorrect={false}
        {...form.getFieldProps('apartment')}
      />
    </>
  );
}
