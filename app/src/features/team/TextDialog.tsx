import { useState } from 'react';
import { useServerAction } from '../../data/server-action';
import { Dialog, Field } from '../../ui';

interface Props {
  title: string;
  label: string;
  hint?: string;
  limit: number;
  stored: string;
  save: (text: string) => Promise<void>;
  onClose: () => void;
}

/** Changes one line of text that the server keeps. */
export function TextDialog({ title, stored, save, onClose, ...field }: Props) {
  const [text, setText] = useState(stored);
  const saving = useServerAction(() => save(text).then(onClose));
  return (
    <Dialog
      title={title}
      action={{ label: 'Save', busy: saving.busy, onPress: () => saving.run() }}
      onCancel={onClose}
    >
      <Field
        {...field}
        value={text}
        onChangeText={(typed) => {
          setText(typed);
          if (saving.error) saving.reset();
        }}
        onSubmitEditing={() => saving.run()}
        error={saving.error?.message}
        autoComplete="off"
      />
    </Dialog>
  );
}
