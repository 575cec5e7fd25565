import type { ReactElement, ReactNode } from 'react';
import {
  useController,
  useFieldArray,
  type FieldArray,
  type FieldArrayPath,
} from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card, Hairline } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { Pill, type Choice } from '../../components/FilterPills';
import { FormField, Labelled } from '../../components/TextField';
import type { StoreControl, StoreDraft } from './form';
import { weekdays } from './hours';

interface PartProps {
  control: StoreControl;
}

interface ChoicesProps extends PartProps {
  name: 'verticals' | `hours.${number}.days`;
  label: string;
  choices: readonly Choice<string | number>[];
}

export function ChoicesField({ control, name, label, choices }: ChoicesProps): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const chosen: (string | number)[] = field.value;
  const toggle = (value: string | number): void =>
    field.onChange(
      chosen.includes(value) ? chosen.filter((each) => each !== value) : [...chosen, value],
    );
  return (
    <Labelled label={label} error={fieldState.error?.message}>
      <View role="group" aria-label={label} className="flex-row flex-wrap gap-x-2">
        {choices.map((choice) => (
          <Pill
            key={choice.value}
            role="checkbox"
            label={choice.label}
            chosen={chosen.includes(choice.value)}
            onPress={() => toggle(choice.value)}
          />
        ))}
      </View>
    </Labelled>
  );
}

interface RepeatedProps<Name extends FieldArrayPath<StoreDraft>> extends PartProps {
  name: Name;
  caption: string;
  addLabel: string;
  removeLabel: string;
  blank: (isFirst: boolean) => FieldArray<StoreDraft, Name>;
  children: (index: number) => ReactNode;
}

/** A card whose group of fields can be added and removed any number of times. */
function Repeated<Name extends FieldArrayPath<StoreDraft>>(
  props: RepeatedProps<Name>,
): ReactElement {
  const { control, name, caption, addLabel, removeLabel, blank, children } = props;
  const { fields, append, remove } = useFieldArray({ control, name });
  return (
    <Card caption={caption}>
      {fields.map(({ id }, index) => (
        <View key={id} className="gap-3">
          {children(index)}
          <Button compact kind="dangerOutline" label={removeLabel} onPress={() => remove(index)} />
          <Hairline />
        </View>
      ))}
      <Button
        compact
        kind="soft"
        icon="add"
        label={addLabel}
        onPress={() => append(blank(fields.length === 0))}
      />
    </Card>
  );
}

const dayChoices = weekdays.map(({ day, label }) => ({ value: day, label }));
const everyDay = weekdays.map(({ day }) => day);

export function HoursFields({ control }: PartProps): ReactElement {
  return (
    <Repeated
      control={control}
      name="hours"
      caption="Opening hours"
      addLabel="Add hours"
      removeLabel="Remove these hours"
      blank={(isFirst) => ({ days: isFirst ? everyDay : [], open: '', close: '' })}
    >
      {(index) => (
        <>
          <ChoicesField
            control={control}
            name={`hours.${index}.days`}
            label="Days"
            choices={dayChoices}
          />
          <Columns>
            <FormField
              control={control}
              name={`hours.${index}.open`}
              label="Opens"
              hint="Such as 08:00"
              keyboardType="numbers-and-punctuation"
            />
            <FormField
              control={control}
              name={`hours.${index}.close`}
              label="Closes"
              hint="Such as 22:00"
              keyboardType="numbers-and-punctuation"
            />
          </Columns>
        </>
      )}
    </Repeated>
  );
}

export function DocumentFields({ control }: PartProps): ReactElement {
  return (
    <Repeated
      control={control}
      name="documents"
      caption="Documents"
      addLabel="Add document"
      removeLabel="Remove this document"
      blank={() => ({ kind: '', url: '' })}
    >
      {(index) => (
        <>
          <FormField control={control} name={`documents.${index}.kind`} label="Kind of document" />
          <FormField
            control={control}
            name={`documents.${index}.url`}
            label="Link"
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
          />
        </>
      )}
    </Repeated>
  );
}
