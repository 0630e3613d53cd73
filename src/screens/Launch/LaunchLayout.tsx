import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Gradient} from '../../components/Gradient';
import {Logo} from '../../components/Logo';
import {gradients, spacing} from '../../theme';

/** The frame of the screens that are shown outside the navigator. */
export function LaunchLayout({children}: {children: ReactNode}) {
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <Gradient stops={gradients.live} />
      <ScrollView
        contentContainerStyle={[
          styles.content,
          {paddingTop: insets.top + spacing.md, paddingBottom: insets.bottom + spacing.md},
        ]}>
        <View style={styles.logo}>
          <Logo size={64} />
        </View>
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  content: {flexGrow: 1, justifyContent: 'center', gap: spacing.xxl, paddingHorizontal: spacing.md},
  logo: {alignItems: 'center'},
});
