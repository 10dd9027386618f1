import { Fragment, useEffect, useState, type ReactNode } from 'react';
import { Platform, type KeyboardTypeOptions, type TextStyle } from 'react-native';

import { textWidth } from '@/theme/fonts';
import { useLayout } from '@/theme/layout';
import { readTypedNumber, type NumberRange } from '@/utils/typedNumber';

import { SteadyView } from './SteadyView';
import { Problem, TextField } from './TextField';
import { Txt } from './Txt';
import { commitTyping, holdTyping } from './typing';

export interface NumberFieldSpec {
  name: string;
  label: string;
  symbol: string;
  value: number;
  range: NumberRange;
  onChange(value: number): void;
}

/** It lasts while the field still holds the value that it was about. */
interface Complaint {
  name: string;
  message: string;
  value: number;
}

function keypadFor({ min, decimals }: NumberRange): KeyboardTypeOptions {
  // An iPhone's decimal pad has no minus key.
  if (min < 0) return Platform.OS === 'android' ? 'numeric' : 'numbers-and-punctuation';
  return decimals === 0 ? 'number-pad' : 'decimal-pad';
}

/** On Android a field with centred text keeps every drag to itself, so the controls would not scroll from it. */
function centredWith(spare: number): TextStyle {
  return Platform.OS === 'android' ? { paddingLeft: spare / 2, paddingRight: 0 } : { textAlign: 'center' };
}

interface InputProps extends Omit<NumberFieldSpec, 'symbol'> {
  hasProblem: boolean;
  onRead(name: string, complaint?: Complaint): void;
}

function NumberInput({ name, label, value, range, hasProblem, onChange, onRead }: InputProps): ReactNode {
  const { scale, plotFont } = useLayout();
  const [typed, setTyped] = useState<string>();
  useEffect(() => () => void commitTyping(), []);

  const commit = (text: string): boolean => {
    const reading = readTypedNumber(text, range);
    setTyped(undefined);
    onRead(
      name,
      reading.problem ? { name, message: reading.problem, value: reading.value ?? value } : undefined,
    );
    if (reading.value !== undefined) onChange(reading.value);
    return !reading.problem;
  };
  const text = typed ?? String(value);
  const length = textWidth(text.slice(0, 13), 1.4 * plotFont);
  const width = Math.max(68 * scale, 14 + length);
  return (
    <TextField
      name={name}
      label={label}
      hasProblem={hasProblem}
      value={text}
      keyboardType={keypadFor(range)}
      onChangeText={(next) => {
        setTyped(next);
        holdTyping(() => commit(next));
      }}
      onSubmitEditing={commitTyping}
      onBlur={commitTyping}
      style={{ flexShrink: 1, minWidth: 52, width, ...centredWith(width - length) }}
    />
  );
}

interface Props {
  fields: NumberFieldSpec[];
  /** Arranges the inputs. Any message goes below them, across the full width. */
  children(inputs: ReactNode[]): ReactNode;
}

export function NumberFields({ fields, children }: Props): ReactNode {
  const [complaints, setComplaints] = useState<Complaint[]>([]);
  const current = complaints.filter((complaint) =>
    fields.some(({ name, value }) => name === complaint.name && value === complaint.value),
  );
  if (current.length < complaints.length) setComplaints(current);
  const report = (name: string, complaint?: Complaint): void =>
    setComplaints((earlier) => earlier.filter((each) => each.name !== name).concat(complaint ?? []));
  return (
    <SteadyView>
      {children(
        fields.map((field) => (
          <NumberInput
            key={field.name}
            {...field}
            hasProblem={current.some(({ name }) => name === field.name)}
            onRead={report}
          />
        )),
      )}
      {current.map(({ name, message }) => (
        <Problem key={name} name={name} message={message} />
      ))}
    </SteadyView>
  );
}

/** Typed fields side by side, each after its symbol. */
export function FieldRow({
  fields,
  title,
  children,
}: {
  fields: NumberFieldSpec[];
  title?: string;
  children?: ReactNode;
}): ReactNode {
  return (
    <NumberFields fields={fields}>
      {(inputs) => (
        <SteadyView className="flex-row items-center gap-2">
          {title && (
            <Txt style={{ flexGrow: 1 }} tight>
              {title}
            </Txt>
          )}
          {fields.map(({ name, symbol }, index) => (
            <Fragment key={name}>
              <Txt variant="strong" tight>
                {symbol}
              </Txt>
              {inputs[index]}
            </Fragment>
          ))}
          {children}
        </SteadyView>
      )}
    </NumberFields>
  );
}
