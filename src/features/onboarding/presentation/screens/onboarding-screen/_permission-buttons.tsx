import { type ReactElement, useState } from 'react';

import { Button } from '@/core/components/button';
import { useMessages } from '@/core/i18n/use-messages';
import { usePermissions } from '@/core/permissions/use-permissions';
import type { PermissionStep } from '@/features/onboarding/domain/onboarding-steps';
import { onboardingMessages } from '@/features/onboarding/messages';

interface PermissionButtonsProps {
  readonly name: PermissionStep;
  /** Called whatever the rider decides. */
  readonly onDone: () => void;
}

export function PermissionButtons({ name, onDone }: PermissionButtonsProps): ReactElement {
  const { allow, notNow } = useMessages(onboardingMessages);
  const { request } = usePermissions();
  const [isPrompting, setIsPrompting] = useState(false);

  async function requestPermission(): Promise<void> {
    setIsPrompting(true);
    try {
      await request(name);
    } finally {
      setIsPrompting(false);
      onDone();
    }
  }

  return (
    <>
      <Button title={allow[name]} isBusy={isPrompting} onPress={() => void requestPermission()} />
      <Button title={notNow} variant="plain" isDisabled={isPrompting} onPress={onDone} />
    </>
  );
}
