import { type ProfileForm, profileFormSchema } from '@core/account/inputSchemas';
import { DisplayNameField } from '@features/auth/DisplayNameField';
import { useServices } from '@features/shell/ServicesContext';
import { useUser } from '@features/shell/useSession';
import { FormSheet } from '@features/trips/FormSheet';
import { zodResolver } from '@hookform/resolvers/zod';
import { Avatar } from '@ui/Avatar';
import { Card } from '@ui/Card';
import { Icon } from '@ui/Icon';
import { ListRow } from '@ui/ListRow';
import { Text } from '@ui/Text';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

export function ProfileSection(): ReactElement | null {
  const user = useUser();
  const [isEditing, setIsEditing] = useState(false);
  if (!user?.displayName) return null;
  const { displayName, email, units } = user;
  return (
    <Card isPadded={false}>
      <ListRow
        title={displayName}
        accessibilityLabel={`${displayName}. Change your name`}
        leading={<Avatar name={displayName} tone="highlight" size={56} />}
        trailing={<Icon name="pencil-outline" color="textMuted" />}
        hasChevron={false}
        onPress={() => setIsEditing(true)}
      >
        {email !== null && (
          <Text variant="secondary" color="textMuted" numberOfLines={1} ellipsizeMode="middle">
            {email}
          </Text>
        )}
      </ListRow>
      {isEditing && (
        <DisplayNameSheet profile={{ displayName, units }} onClose={() => setIsEditing(false)} />
      )}
    </Card>
  );
}

interface DisplayNameSheetProps {
  profile: ProfileForm;
  onClose: () => void;
}

function DisplayNameSheet({ profile, onClose }: DisplayNameSheetProps): ReactElement {
  const { session } = useServices();
  const form = useForm({ resolver: zodResolver(profileFormSchema), defaultValues: profile });
  return (
    <FormSheet
      title="Change your name"
      form={form}
      onSave={({ displayName }) => session.updateProfile({ displayName })}
      onClose={onClose}
    >
      <DisplayNameField control={form.control} />
    </FormSheet>
  );
}
