import { useState, type ReactNode } from 'react';

import { Overlay } from '@/components/ui/Overlay';
import { Problem, TextField } from '@/components/ui/TextField';
import { Txt } from '@/components/ui/Txt';
import { nameProblem } from '@/models/names';
import { describeWriteFailure } from '@/services/deviceStorage';
import { NameTakenError } from '@/services/namedCollection';

interface Props {
  title: string;
  initialName?: string;
  onSubmit(name: string, overwrite: boolean): Promise<void>;
  onClose(): void;
}

/** Stays open, with the name as typed, until the write has succeeded. */
export function NameDialog({ title, initialName = '', onSubmit, onClose }: Props): ReactNode {
  const [text, setText] = useState(initialName);
  const [problem, setProblem] = useState<string>();
  const [takenBy, setTakenBy] = useState<string>();
  const [isWriting, setIsWriting] = useState(false);

  const submit = (overwrite: boolean): void => {
    const name = text.trim();
    setProblem(nameProblem(name));
    if (nameProblem(name) || isWriting) return;
    setIsWriting(true);
    onSubmit(name, overwrite).then(onClose, (error) => {
      setIsWriting(false);
      if (error instanceof NameTakenError) setTakenBy(error.takenBy);
      else setProblem(describeWriteFailure(error));
    });
  };
  const message = problem && <Problem name="name" message={problem} />;

  if (takenBy !== undefined) {
    return (
      <Overlay
        title="That name is taken"
        cancelLabel="Rename"
        onCancel={() => setTakenBy(undefined)}
        confirm={{ label: 'Overwrite', look: 'destructive', onPress: () => submit(true) }}
      >
        <Txt>“{takenBy}” already exists. Overwrite it, or rename this one?</Txt>
        {message}
      </Overlay>
    );
  }
  return (
    <Overlay title={title} onCancel={onClose} confirm={{ label: 'Save', onPress: () => submit(false) }}>
      <Txt variant="caption" style={{ marginBottom: -8 }}>
        Name
      </Txt>
      <TextField
        name="name"
        label="Name"
        autoFocus
        value={text}
        hasProblem={Boolean(problem)}
        onChangeText={setText}
        onSubmitEditing={() => submit(false)}
        style={{ paddingHorizontal: 12 }}
      />
      {message}
    </Overlay>
  );
}
