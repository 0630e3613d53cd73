import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet} from 'react-native';
import {Banner} from '../../components/Banner';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {MAX_SCREENSHOT_BYTE_COUNT} from '../../domain/feedback/feedback';
import {useCore} from '../../hooks/useCore';
import {colors, sizes, spacing} from '../../theme';

export function ScreenshotThumbnail({uri}: {uri: string}) {
  return <Image aria-hidden source={{uri}} style={styles.thumbnail} />;
}

interface ScreenshotRowProps {
  uri: string | null;
  error?: string;
  onChange(uri: string | null): void;
  onError(message: string): void;
}

export function ScreenshotRow({uri, error, onChange, onError}: ScreenshotRowProps) {
  const {t} = useTranslation();
  const {imagePicker} = useCore().services.media;
  const [isPicking, setIsPicking] = useState(false);

  async function pickScreenshot() {
    setIsPicking(true);
    try {
      const image = await imagePicker.pickImage();
      if (image && image.byteCount > MAX_SCREENSHOT_BYTE_COUNT) {
        onError(t('feedback.screenshot.tooLarge'));
      } else if (image) {
        onChange(image.uri);
      }
    } catch {
      onError(t('feedback.screenshot.pickFailed'));
    }
    setIsPicking(false);
  }

  return (
    <>
      {uri === null ? (
        <ListRow
          icon="image-outline"
          title={t('feedback.screenshot.add')}
          subtitle={t('feedback.screenshot.note')}
          trailing={<Icon name="plus" color="primary" />}
          isDisabled={isPicking}
          onPress={pickScreenshot}
        />
      ) : (
        <ListRow
          leading={<ScreenshotThumbnail uri={uri} />}
          title={t('feedback.screenshot.added')}
          subtitle={t('feedback.screenshot.note')}
          trailing={
            <IconButton
              icon="close"
              color="textSecondary"
              label={t('feedback.screenshot.remove')}
              onPress={() => onChange(null)}
            />
          }
        />
      )}
      {error !== undefined && <Banner tone="error" message={error} />}
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: sizes.badge,
    height: sizes.badge * 1.5,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: spacing.sm,
  },
});
