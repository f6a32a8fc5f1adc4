import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, SegmentedControl, Sheet, showToast } from '@/components/ui';
import { useActiveRole } from '@/hooks/useActiveRole';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useDisclosure } from '@/hooks/useDisclosure';
import { setActiveRole } from '@/stores/sessionStore';
import { roleValues, type Role } from '@/types/api';

import { useUpdateUser } from '../hooks/useUpdateUser';
import { rolesSchema } from '../schemas';
import { ActFields } from './ActFields';

/** Switching to a role that the account lacks adds it. A new performer first chooses their acts. */
export function RoleSwitch(): ReactElement {
  const { t } = useTranslation();
  const { roles, actKinds, skills } = useCurrentUser();
  const activeRole = useActiveRole();
  const actsSheet = useDisclosure();
  const actsForm = useForm({
    resolver: standardSchemaResolver(rolesSchema),
    values: { roles: [...roleValues], actKinds, skills },
  });
  const addBookerRole = useUpdateUser({ onSuccess: () => activateAddedRole('booker') });
  const addPerformerRole = useUpdateUser({ onSuccess: () => activateAddedRole('performer') });

  function activateAddedRole(role: Role): void {
    actsSheet.close();
    setActiveRole(role);
    showToast({ message: t(`profile.roleAdded.${role}`) });
  }

  function switchRole(role: Role): void {
    if (roles.includes(role)) {
      setActiveRole(role);
    } else if (role === 'performer') {
      actsSheet.open();
    } else {
      addBookerRole.mutate({ roles: [...roleValues] });
    }
  }

  return (
    <>
      <SegmentedControl
        accessibilityLabel={t('profile.roleSwitch')}
        options={roleValues.map((value) => ({ value, label: t(`profile.roles.${value}`) }))}
        value={addBookerRole.isPending ? 'booker' : activeRole}
        onChange={switchRole}
      />
      <Sheet
        isOpen={actsSheet.isOpen}
        onClose={actsSheet.close}
        title={t('profile.addPerformer.title')}
        subtitle={t('profile.addPerformer.subtitle')}
        footer={
          <Button
            label={t('profile.addPerformer.submit')}
            isBusy={addPerformerRole.isPending}
            onPress={actsForm.handleSubmit((values) => addPerformerRole.mutate(values))}
          />
        }
      >
        <FormProvider {...actsForm}>
          <ActFields />
        </FormProvider>
      </Sheet>
    </>
  );
}
