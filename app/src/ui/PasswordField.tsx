import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { IconButton } from './Button';
import { Field, type FieldProps } from './Field';

export function PasswordField({ isNew, ...field }: FieldProps & { isNew?: boolean }) {
  const [shown, setShown] = useState(false);
  return (
    <Field
      {...field}
      secureTextEntry={!shown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      inside={
        <IconButton
          icon={shown ? EyeOff : Eye}
          label={shown ? 'Hide what I type' : 'Show what I type'}
          tone="soft"
          onPress={() => setShown(!shown)}
        />
      }
    />
  );
}
