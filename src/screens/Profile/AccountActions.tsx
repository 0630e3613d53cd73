import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {Divider} from '../../components/Divider';
import {ListRow} from '../../components/ListRow';
import {selectAccountStatus, selectIsDeleting} from '../../core/account/account.slice';
import {selectHasActiveRun} from '../../core/recording/recording.slice';
import {useAppSelector} from '../../hooks/useCore';
import {DeleteAccountDialog} from './DeleteAccountDialog';
import {SignOutDialog} from './SignOutDialog';

export function AccountActions() {
  const {t} = useTranslation();
  const status = useAppSelector(selectAccountStatus);
  const isDeleting = useAppSelector(selectIsDeleting);
  const hasActiveRun = useAppSelector(selectHasActiveRun);
  const [openDialog, setOpenDialog] = useState<'signOut' | 'deletion' | null>(null);
  if (status === 'guest') {
    return null;
  }
  const closeDialog = () => setOpenDialog(null);
  const needsSignIn = status === 'revoked' || status === 'signingOut';
  const runReason = hasActiveRun ? t('account.finishRunFirst') : undefined;
  const deletionReason = needsSignIn ? t('account.deletion.signInFirst') : runReason;

  return (
    <Card>
      {!isDeleting && (
        <>
          <ListRow
            icon="logout"
            title={t('account.signOut.action')}
            subtitle={runReason}
            isDisabled={hasActiveRun}
            trailing={null}
            onPress={() => setOpenDialog('signOut')}
          />
          <Divider />
        </>
      )}
      <ListRow
        isDestructive
        icon="trash-can-outline"
        title={isDeleting ? t('account.deletion.resume') : t('account.deletion.action')}
        subtitle={deletionReason}
        isDisabled={deletionReason !== undefined}
        trailing={null}
        onPress={() => setOpenDialog('deletion')}
      />
      {openDialog === 'signOut' && <SignOutDialog onClose={closeDialog} />}
      {openDialog === 'deletion' && <DeleteAccountDialog onClose={closeDialog} />}
    </Card>
  );
}
