import type { ReactElement } from 'react';
import { useController, useFieldArray } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card, Hairline } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { Pill, type Choice } from '../../components/FilterPills';
import { FormField, Labelled } from '../../components/TextField';
import type { StoreControl } from './form';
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

export function AddressFields({ control }: PartProps): ReactElement {
  return (
    <Card caption="Address">
      <FormField control={control} name="address.text" label="Street address" />
      <Columns>
        <FormField
          control={control}
          name="address.lat"
          label="Latitude"
          keyboardType="numbers-and-punctuation"
        />
        <FormField
          control={control}
          name="address.lng"
          label="Longitude"
          keyboardType="numbers-and-punctuation"
        />
      </Columns>
    </Card>
  );
}

const dayChoices = weekdays.map(({ day, label }) => ({ value: day, label }));

export function HoursFields({ control }: PartProps): ReactElement {
  const { fields, append, remove } = useFieldArray({ control, name: 'hours' });
  const days = fields.length === 0 ? weekdays.map(({ day }) => day) : [];
  return (
    <Card caption="Opening hours">
      {fields.map(({ id }, index) => (
        <View key={id} className="gap-3">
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
          <Button
            compact
            kind="dangerOutline"
            label="Remove these hours"
            onPress={() => remove(index)}
          />
          <Hairline />
        </View>
      ))}
      <Button
        compact
        kind="soft"
        icon="add"
        label="Add hours"
        onPress={() => append({ days, open: '', close: '' })}
      />
    </Card>
  );
}

export function DocumentFields({ control }: PartProps): ReactElement {
  const { fields, append, remove } = useFieldArray({ control, name: 'documents' });
  return (
    <Card caption="Documents">
      {fields.map(({ id }, index) => (
        <View key={id} className="gap-3">
          <FormField control={control} name={`documents.${index}.kind`} label="Kind of document" />
          <FormField
            control={control}
            name={`documents.${index}.url`}
            label="Link"
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
          />
          <Button
            compact
            kind="dangerOutline"
            label="Remove this document"
            onPress={() => remove(index)}
          />
          <Hairline />
        </View>
      ))}
      <Button
        compact
        kind="soft"
        icon="add"
        label="Add document"
        onPress={() => append({ kind: '', url: '' })}
      />
    </Card>
  );
}
