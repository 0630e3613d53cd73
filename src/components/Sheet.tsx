import {useEffect, useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import BottomSheet from 'react-native-raw-bottom-sheet';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useModalEntrance} from '../hooks/useModalEntrance';
import {useModalPresence, waitForModalDismissal} from '../hooks/useModalPresence';
import {colors, MAX_FONT_SCALE, radii, spacing} from '../theme';
import {DiscardDialog} from './DiscardDialog';
import {IconButton} from './IconButton';
import {Text} from './Text';

const SLIDE_DISTANCE = 160;

interface SheetProps {
  isVisible: boolean;
  title: string;
  /** A request to close, by button, drag, backdrop or back. */
  onClose(): void;
  /** True while closing would drop input. The sheet then asks before it calls `onClose`. */
  hasDraft?: boolean;
  /** False when the content is a list that scrolls by itself. */
  isScrollable?: boolean;
  /** The main action, pinned under content that may have to scroll. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet as tall as its content, which is mounted only while the sheet is open. */
export function Sheet(props: SheetProps) {
  const {
    isVisible,
    title,
    onClose,
    hasDraft = false,
    isScrollable = true,
    footer,
    children,
  } = props;
  const {t} = useTranslation();
  const isPresented = useModalPresence(isVisible);
  // The library can only animate to a fixed height, and a sheet's height follows its content.
  const {isEntering, slideStyle} = useModalEntrance(isPresented, SLIDE_DISTANCE);
  const insets = useSafeAreaInsets();
  const bottomStyle = {paddingBottom: insets.bottom + spacing.xl};
  const contentStyle = [styles.content, footer ? styles.contentAboveFooter : bottomStyle];
  const [discardPhase, setDiscardPhase] = useState<'idle' | 'confirming' | 'discarding'>('idle');

  function requestClose() {
    if (discardPhase !== 'idle') {
      return;
    }
    if (hasDraft && isVisible) {
      setDiscardPhase('confirming');
    } else {
      onClose();
    }
  }

  // The library's drag handler keeps the callback of its first render.
  const latestRequestClose = useRef(requestClose);
  useEffect(() => {
    latestRequestClose.current = requestClose;
  });

  async function discardDraft() {
    setDiscardPhase('discarding');
    await waitForModalDismissal();
    setDiscardPhase('idle');
    onClose();
  }

  return (
    <BottomSheet
      draggable
      closeOnPressBack
      closeOnPressMask={!isEntering}
      closeDuration={0}
      onClose={() => latestRequestClose.current()}
      customModalProps={{
        visible: isPresented,
        animationType: 'fade',
        statusBarTranslucent: true,
        navigationBarTranslucent: true,
        'aria-label': title,
      }}
      customAvoidingViewProps={{behavior: 'padding'}}
      customStyles={{
        wrapper: [styles.scrim, {paddingTop: insets.top + spacing.md}],
        container: [styles.sheet, slideStyle],
        draggableIcon: styles.handle,
      }}>
      <View style={styles.header}>
        <Text
          role="heading"
          variant="title"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.title}>
          {title}
        </Text>
        <IconButton
          icon="close"
          color="textSecondary"
          label={t('common.close')}
          onPress={requestClose}
        />
      </View>
      {isScrollable ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={contentStyle}>
          {children}
        </ScrollView>
      ) : (
        <View style={[contentStyle, styles.shrinking]}>{children}</View>
      )}
      {footer ? <View style={[styles.footer, bottomStyle]}>{footer}</View> : null}
      {(isEntering || discardPhase === 'discarding') && (
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      )}
      <DiscardDialog
        isVisible={discardPhase === 'confirming'}
        onKeep={() => setDiscardPhase('idle')}
        onDiscard={discardDraft}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  scrim: {backgroundColor: colors.scrim},
  sheet: {
    height: 'auto',
    flexShrink: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.surface,
  },
  handle: {backgroundColor: colors.divider},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xl,
    paddingRight: spacing.sm,
  },
  title: {flex: 1},
  content: {gap: spacing.md, paddingTop: spacing.sm, paddingHorizontal: spacing.xl},
  contentAboveFooter: {paddingBottom: spacing.sm},
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.xl,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  shrinking: {flexShrink: 1},
});
