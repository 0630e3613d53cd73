import {CHAT_APPS} from '../../../src/services/media/media';
import type {SentFile} from '../../standIns/fakeMediaServices';
import {Button, Choice, Hint, Section, Slider, Toggle, type SectionProps} from '../controls';

const CHAT_APP_OPTIONS = {installed: 'Installed', none: 'None', ios: 'As on iOS'};
const CHAT_APPS_BY_OPTION = {installed: [...CHAT_APPS], none: [], ios: null};
const LISTED_FILE_COUNT = 5;

function downloadFile({fileName, bytes, mimeType}: SentFile) {
  const href = URL.createObjectURL(new Blob([bytes], {type: mimeType}));
  Object.assign(document.createElement('a'), {href, download: fileName}).click();
  URL.revokeObjectURL(href);
}

export function MediaSection({preview}: SectionProps) {
  const {files, sentFiles, sharing, store} = preview.services.media;
  const chatAppOption = sharing.installedChatApps?.length ? 'installed' : 'none';
  return (
    <Section title="Sharing and files">
      <Choice
        label="Chat apps"
        options={CHAT_APP_OPTIONS}
        value={sharing.installedChatApps ? chatAppOption : 'ios'}
        onChange={option => (sharing.installedChatApps = CHAT_APPS_BY_OPTION[option])}
      />
      <Slider
        label="Media store delay"
        min={0}
        max={10_000}
        step={500}
        value={store.delayMs}
        formatValue={delayMs => `${delayMs / 1000} s`}
        onChange={delayMs => (store.delayMs = delayMs)}
      />
      <Toggle
        label="Media store fails"
        value={store.isFailing}
        onChange={isFailing => (store.isFailing = isFailing)}
      />
      <Toggle
        label="No space for files"
        value={files.isDiskFull}
        onChange={isDiskFull => (files.isDiskFull = isDiskFull)}
      />
      <Hint>Files that the app shares or saves appear here. Click one to download it.</Hint>
      {sentFiles
        .map((file, index) => (
          <Button
            key={index}
            label={`${file.fileName} (${Math.ceil(file.bytes.length / 1000)} kB, ${file.destination})`}
            onPress={() => downloadFile(file)}
          />
        ))
        .slice(-LISTED_FILE_COUNT)
        .reverse()}
    </Section>
  );
}
