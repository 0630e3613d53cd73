import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {TaskProgress} from '../../components/TaskProgress';
import {sizes, spacing} from '../../theme';
import type {ShareActions} from './useShareActions';

export function ShareFooter({actions}: {actions: ShareActions}) {
  const {t} = useTranslation();
  const {state, lastAction, startAction, cancelAction} = actions;

  if (state.status === 'running') {
    return (
      <View style={styles.progress}>
        <TaskProgress
          label={t(state.percent < 100 ? 'share.creating' : 'share.ready')}
          percent={state.percent}
          onCancel={cancelAction}
        />
      </View>
    );
  }
  return (
    <>
      {state.status === 'failed' && (
        <Banner
          tone="error"
          title={t(lastAction === 'album' ? 'share.failed.notSaved' : 'share.failed.notSent')}
          message={t('share.failed.message')}
        />
      )}
      <Button
        icon="chat-outline"
        label={t('share.toChatApp')}
        onPress={() => startAction('chatApp')}
      />
      <View style={styles.row}>
        <Button
          variant="secondary"
          size="small"
          icon="tray-arrow-down"
          label={t('share.toAlbum')}
          onPress={() => startAction('album')}
          style={styles.secondaryButton}
        />
        <Button
          variant="secondary"
          size="small"
          icon="dots-horizontal"
          label={t('share.more')}
          onPress={() => startAction('shareSheet')}
          style={styles.secondaryButton}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // As tall as the buttons, so that the footer keeps its height.
  progress: {minHeight: sizes.button + spacing.sm + sizes.touchTarget, justifyContent: 'flex-end'},
  row: {flexDirection: 'row', gap: spacing.sm},
  secondaryButton: {flexGrow: 1, flexShrink: 1},
});
