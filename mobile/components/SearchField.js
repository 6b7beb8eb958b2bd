import IconButton from './IconButton';
import TextField from './TextField';

export default function SearchField({ value, onChangeText, ...props }) {
  const clearButton = (
    <IconButton
      label="Clear search"
      icon="close-circle"
      color="onSurfaceVariant"
      onPress={() => onChangeText('')}
    />
  );
  return (
    <TextField
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={value ? clearButton : null}
      {...props}
    />
  );
}
