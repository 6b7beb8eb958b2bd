import { useState } from 'react';

import limits from '../../api/limits.json';
import IconButton from '../../components/IconButton';
import TextField from '../../components/TextField';

export default function PasswordField({ isNew = false, ...props }) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      label="Password"
      hint={isNew ? `At least ${limits.MIN_PASSWORD_LENGTH} characters.` : undefined}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          label={isVisible ? 'Hide password' : 'Show password'}
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          color="onSurfaceVariant"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
