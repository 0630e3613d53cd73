import type Share from 'react-native-share';
import type {ShareSingleOptions} from 'react-native-share';
import type {DeviceInfo} from '../device/device';
import {CHAT_APPS, type ChatApp, type Sharing} from './media';

export type ShareLibrary = Pick<typeof Share, 'open' | 'shareSingle' | 'isPackageInstalled'>;

/** Each `packageName` needs a `<queries>` entry in AndroidManifest.xml. */
const CHAT_APP_TARGETS: Record<ChatApp, {packageName: string; social: string}> = {
  whatsApp: {packageName: 'com.whatsapp', social: 'whatsapp'},
  telegram: {packageName: 'org.telegram.messenger', social: 'telegram'},
  messenger: {packageName: 'com.facebook.orca', social: 'messenger'},
  viber: {packageName: 'com.viber.voip', social: 'viber'},
};

export function createPhoneSharing(share: ShareLibrary, platform: DeviceInfo['platform']): Sharing {
  return {
    async openShareSheet({uri, mimeType}) {
      await share.open({url: uri, type: mimeType, failOnCancel: false});
    },
    async listChatApps() {
      // On iOS, shareSingle cannot send an image to Telegram and re-encodes it for WhatsApp.
      if (platform === 'ios') {
        return null;
      }
      const results = await Promise.all(
        CHAT_APPS.map(chatApp => share.isPackageInstalled(CHAT_APP_TARGETS[chatApp].packageName)),
      );
      return CHAT_APPS.filter((_, index) => results[index]?.isInstalled);
    },
    async sendToChatApp(chatApp, {uri, mimeType}) {
      const {social} = CHAT_APP_TARGETS[chatApp];
      await share.shareSingle({social, url: uri, type: mimeType} as ShareSingleOptions);
    },
  };
}
