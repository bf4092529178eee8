import type { User } from '@core/account/user';
import { DisplayNameField } from '@features/auth/DisplayNameField';
import { useProfileForm } from '@features/auth/useProfileForm';
import { useUser } from '@features/shell/useSession';
import { Avatar } from '@ui/Avatar';
import { Button } from '@ui/Button';
import { Card } from '@ui/Card';
import { Icon } from '@ui/Icon';
import { ListRow } from '@ui/ListRow';
import { Sheet } from '@ui/Sheet';
import { type ReactElement, useState } from 'react';

export function ProfileSection(): ReactElement | null {
  const user = useUser();
  const [isEditing, setIsEditing] = useState(false);
  if (!user?.displayName) return null;
  return (
    <Card isPadded={false}>
      <ListRow
        title={user.displayName}
        subtitle={user.email ?? undefined}
        accessibilityLabel={`${user.displayName}. Change your name`}
        leading={<Avatar name={user.displayName} tone="highlight" size={56} />}
        trailing={<Icon name="pencil-outline" color="textMuted" />}
        hasChevron={false}
        onPress={() => setIsEditing(true)}
      />
      <Sheet isVisible={isEditing} title="Change your name" onClose={() => setIsEditing(false)}>
        <NameForm user={user} onSaved={() => setIsEditing(false)} />
      </Sheet>
    </Card>
  );
}

function NameForm({ user, onSaved }: { user: User; onSaved: () => void }): ReactElement {
  const { control, isSaving, saveProfile } = useProfileForm(
    { displayName: user.displayName ?? '', units: user.units },
    onSaved,
  );
  return (
    <>
      <DisplayNameField control={control} onSubmit={saveProfile} />
      <Button label="Save" isLoading={isSaving} onPress={saveProfile} />
    </>
  );
}
