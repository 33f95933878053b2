import { useState, type ReactNode } from 'react';

import type { DialogOf } from '@/src/actions/state';
import { nameFault, PROJECT_NAME_LENGTH } from '@/src/project/names';
import { Field, FormButtons, FormRow } from './FormParts';

export function RenameForm({ name, close }: DialogOf<'rename'>): ReactNode {
  const [text, setText] = useState(name);
  const fault = nameFault(text.trim(), PROJECT_NAME_LENGTH);
  const submit = (): void => {
    if (!fault) close(text.trim());
  };
  return (
    <>
      <FormRow>
        <Field
          label="Name"
          value={text}
          fault={fault}
          onChangeText={setText}
          onSubmitEditing={submit}
          returnKeyType="done"
          autoFocus
        />
      </FormRow>
      <FormButtons confirm="Rename" onConfirm={submit} onCancel={() => close(null)} />
    </>
  );
}
