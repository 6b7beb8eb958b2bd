import TextField from '../../components/TextField';

export default function EmailField(props) {
  return (
    <TextField
      label="E-mail"
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
