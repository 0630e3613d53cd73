import type {ReactNode} from 'react';
import {Animated, KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useModalEntrance} from '../hooks/useModalEntrance';
import {useModalPresence} from '../hooks/useModalPresence';
import {colors, radii, scaleSize, spacing, type Tone} from '../theme';
import {Button, type ButtonAction} from './Button';
import {CenteredMessage} from './CenteredMessage';
import type {IconName} from './Icon';

const SLIDE_DISTANCE = 12;

export interface DialogProps {
  isVisible: boolean;
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  /** Top to bottom. By default the first is a primary button and the others are text buttons. */
  actions: ButtonAction[];
  /** Called for Android's back button. Absent when the user must choose an action. */
  onClose?(): void;
  children?: ReactNode;
}

/** To appear above an open `Sheet` on iOS, a dialog must be one of that sheet's children. */
export function Dialog(props: DialogProps) {
  const {isVisible, title, message, icon, tone, actions, onClose, children} = props;
  const isPresented = useModalPresence(isVisible);
  const {isEntering, slideStyle} = useModalEntrance(isPresented, SLIDE_DISTANCE);
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      visible={isPresented}
      onRequestClose={() => onClose?.()}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            {paddingTop: insets.top + spacing.xl, paddingBottom: insets.bottom + spacing.xl},
          ]}>
          <Animated.View style={[styles.dialog, slideStyle]}>
            <CenteredMessage
              title={title}
              message={message}
              icon={icon}
              iconSize={scaleSize(56)}
              tone={tone}
            />
            {children}
            <View style={styles.actions}>
              {actions.map((action, index) => (
                <Button key={action.label} variant={index === 0 ? 'primary' : 'text'} {...action} />
              ))}
            </View>
          </Animated.View>
        </ScrollView>
        {isEntering && <View collapsable={false} style={StyleSheet.absoluteFill} />}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {flex: 1, backgroundColor: colors.scrim},
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
  },
  dialog: {
    width: '100%',
    maxWidth: 360,
    gap: spacing.lg,
    padding: spacing.xl,
    paddingTop: spacing.xl + spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  actions: {gap: spacing.sm},
});
