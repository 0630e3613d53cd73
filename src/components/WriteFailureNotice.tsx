import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {selectHasWriteFailure} from '../core/app/app.slice';
import {useAppSelector} from '../hooks/useCore';
import {spacing} from '../theme';
import {Banner} from './Banner';

/** Part of every screen's header. Stays until a retried write succeeds. */
export function WriteFailureNotice() {
  const {t} = useTranslation();
  const hasWriteFailure = useAppSelector(selectHasWriteFailure);
  if (!hasWriteFailure) {
    return null;
  }
  return (
    <Banner
      tone="error"
      icon="content-save-alert-outline"
      title={t('common.writeFailure.title')}
      message={t('common.writeFailure.message')}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: {marginBottom: spacing.md, marginHorizontal: spacing.md},
});
