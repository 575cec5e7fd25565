import { roleLabels, roles, type Role } from '@delivery-ops/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Pill } from '../../components/FilterPills';
import { Labelled } from '../../components/TextField';

interface Props {
  value: Role;
  disabled?: boolean;
  onChange: (role: Role) => void;
}

export function RoleChoice({ value, disabled, onChange }: Props): ReactElement {
  return (
    <Labelled label="Role">
      <View role="radiogroup" aria-label="Role" className="flex-row flex-wrap gap-x-2">
        {roles.map((role) => (
          <Pill
            key={role}
            label={roleLabels[role]}
            chosen={role === value}
            disabled={disabled}
            onPress={() => onChange(role)}
          />
        ))}
      </View>
    </Labelled>
  );
}
