import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar/Avatar';
import { ListRow } from '../../components/ListRow/ListRow';
import { TextFormSheet } from '../../components/TextFormSheet/TextFormSheet';
import { TEXT_LIMITS } from '../../domain/limits';
import type { User } from '../../domain/records';
import { useAppDispatch } from '../../hooks/useAppStore';
import { buildUpdateUserMutation } from '../../redux/mutations/user';
import { enqueueMutations } from '../../redux/thunks/outbox';

export function ProfileRow({ user }: { user: User }) {
  const { t } = useTranslation(['settings', 'signIn', 'common']);
  const dispatch = useAppDispatch();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const name = user.displayName ?? '';
  return (
    <>
      <ListRow
        title={name}
        subtitle={user.email}
        startAccessory={<Avatar name={name} tone="tint" />}
        onPress={() => setIsSheetOpen(true)}
      />
      <TextFormSheet
        isOpen={isSheetOpen}
        title={t('name.title')}
        label={t('signIn:name')}
        initialText={name}
        limit={TEXT_LIMITS.displayName}
        submitLabel={t('common:actions.save')}
        onSubmit={(displayName) =>
          dispatch(enqueueMutations([buildUpdateUserMutation(user, { displayName })]))
        }
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
