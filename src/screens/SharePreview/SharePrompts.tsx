import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Dialog} from '../../components/Dialog';
import type {IconName} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {Sheet} from '../../components/Sheet';
import {config} from '../../config';
import {useSystemSettings} from '../../hooks/useSystemSettings';
import type {ChatApp} from '../../services/media/media';
import type {ShareActions} from './useShareActions';

const CHAT_APP_ICONS: Record<ChatApp, IconName> = {
  whatsApp: 'whatsapp',
  telegram: 'send',
  messenger: 'facebook-messenger',
  viber: 'phone-in-talk',
};

export function SharePrompts({actions}: {actions: ShareActions}) {
  const {t} = useTranslation();
  const {openAppSettings} = useSystemSettings();
  const {prompt, chatApps, startAction, closePrompt} = actions;

  function openSettings() {
    closePrompt();
    openAppSettings();
  }

  return (
    <>
      <Dialog
        isVisible={prompt === 'permission'}
        icon="image-lock-outline"
        title={t('share.permission.title')}
        message={t('share.permission.message')}
        actions={[
          {label: t('common.openSettings'), onPress: openSettings},
          {label: t('common.notNow'), onPress: closePrompt},
        ]}
        onClose={closePrompt}
      />
      <Dialog
        isVisible={prompt === 'tooLarge'}
        icon="image-size-select-large"
        tone="warning"
        title={t('share.tooLarge.title', {limitMb: config.chatAppImageLimitBytes / 1e6})}
        message={t('share.tooLarge.message')}
        actions={[
          {label: t('share.toAlbum'), onPress: () => startAction('album')},
          {label: t('common.notNow'), onPress: closePrompt},
        ]}
        onClose={closePrompt}
      />
      <Sheet
        isVisible={prompt === 'chatApps'}
        title={t('share.chatApps.title')}
        onClose={closePrompt}>
        {chatApps.map(chatApp => (
          <ListRow
            key={chatApp}
            icon={CHAT_APP_ICONS[chatApp]}
            title={t(`share.chatApps.names.${chatApp}`)}
            onPress={() => startAction(chatApp)}
          />
        ))}
        {chatApps.length === 0 && (
          <Banner
            icon="chat-remove-outline"
            title={t('share.chatApps.noneTitle')}
            message={t('share.chatApps.noneMessage')}
          />
        )}
        <Button
          variant={chatApps.length === 0 ? 'primary' : 'secondary'}
          label={t('share.chatApps.other')}
          onPress={() => startAction('shareSheet')}
        />
      </Sheet>
    </>
  );
}
