import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { Field, Row } from '@/components/ui';
import { roleValues, type Role } from '@/types/api';
import { toggleItem } from '@/utils/arrays';

import type { RoleValues } from '../schemas';
import { ActFields } from './ActFields';
import { RoleCard } from './RoleCard';

export function RoleFields(): ReactElement {
  const { control } = useFormContext<RoleValues>();
  const { field, fieldState } = useController({ control, name: 'roles' });
  const isPerformer = field.value.includes('performer');

  function toggleRole(role: Role): void {
    field.onChange(toggleItem(field.value, role));
  }

  return (
    <>
      <Field error={fieldState.error?.message}>
        <Row gap="sm" align="stretch" wrap>
          {roleValues.map((role) => (
            <RoleCard
              key={role}
              userRole={role}
              isSelected={field.value.includes(role)}
              onPress={() => toggleRole(role)}
            />
          ))}
        </Row>
      </Field>
      {isPerformer && <ActFields />}
    </>
  );
}
