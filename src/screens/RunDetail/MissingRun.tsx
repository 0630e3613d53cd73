import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';

/** Replaces a screen's content when its run was deleted while the screen was open. */
export function MissingRun({onBack}: {onBack(): void}) {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="delete-outline"
      tone="neutral"
      title={t('runDetail.missing.title')}
      message={t('runDetail.missing.message')}
      action={{label: t('runDetail.missing.action'), onPress: onBack}}
    />
  );
}
