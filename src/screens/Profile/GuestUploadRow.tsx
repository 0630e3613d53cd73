import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Dialog} from '../../components/Dialog';
import {Divider} from '../../components/Divider';
import {IconBadge} from '../../components/IconBadge';
import {ListRow} from '../../components/ListRow';
import {selectGuestRunCount} from '../../core/runs/runs.selectors';
import {selectGuestWorkoutCount} from '../../core/sync/sync.selectors';
import {uploadGuestRuns} from '../../core/sync/sync.thunks';
import {useAppDispatch, useAppSelector} from '../../hooks/useCore';

/** Offers to move what was saved as a guest into the signed-in account. */
export function GuestUploadRow() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const runCount = useAppSelector(selectGuestRunCount);
  const workoutCount = useAppSelector(selectGuestWorkoutCount);
  const [isConfirming, setIsConfirming] = useState(false);
  if (runCount + workoutCount === 0) {
    return null;
  }
  const items =
    runCount > 0
      ? t('sync.guestData.runs', {count: runCount})
      : t('sync.guestData.workouts', {count: workoutCount});
  const closeDialog = () => setIsConfirming(false);

  function confirmUpload() {
    closeDialog();
    // `WriteFailureNotice` shows a failed write, and the store retries it.
    dispatch(uploadGuestRuns()).catch(() => undefined);
  }

  return (
    <>
      <Divider />
      <ListRow
        leading={<IconBadge icon="cellphone" tone="neutral" />}
        title={items}
        subtitle={t('sync.guestData.detail')}
        trailing={
          <Button
            variant="text"
            label={t('sync.guestData.upload')}
            accessibilityLabel={t('sync.guestData.uploadLabel', {items})}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      <Dialog
        isVisible={isConfirming}
        icon="cloud-upload-outline"
        title={t('sync.guestData.confirmTitle', {items})}
        message={t('sync.guestData.confirmMessage')}
        actions={[
          {label: t('sync.guestData.upload'), onPress: confirmUpload},
          {label: t('common.notNow'), onPress: closeDialog},
        ]}
        onClose={closeDialog}
      />
    </>
  );
}
