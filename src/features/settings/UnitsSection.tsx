import { UnitsControl } from '@features/auth/UnitsControl';
import { useServices } from '@features/shell/ServicesContext';
import { useRunAction } from '@features/shell/useRunAction';
import { useUnits } from '@features/shell/useSession';
import type { ReactElement } from 'react';

export function UnitsSection(): ReactElement {
  const { session } = useServices();
  const runAction = useRunAction();
  return (
    <UnitsControl
      units={useUnits()}
      onChange={(units) => runAction(() => session.updateProfile({ units }))}
    />
  );
}
