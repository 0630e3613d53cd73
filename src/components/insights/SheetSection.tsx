import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import {Divider} from '../Divider';
import {Text} from '../Text';

interface SheetSectionProps {
  title: string;
  /** Drawn opposite the title. */
  accessory?: ReactNode;
  children: ReactNode;
}

export function SheetSection({title, accessory, children}: SheetSectionProps) {
  return (
    <View style={styles.section}>
      <Divider />
      <View style={styles.header}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {accessory}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: spacing.sm},
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: spacing.xs,
  },
});
