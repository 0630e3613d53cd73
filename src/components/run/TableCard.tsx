import {useState, type ReactElement} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {MAX_FONT_SCALE, spacing} from '../../theme';
import {Button} from '../Button';
import {Card} from '../Card';
import {Sheet} from '../Sheet';
import {Text, type TextProps} from '../Text';
import type {RowRange} from './runCard';

/** A longer table shows its first `PREVIEW_ROW_COUNT` rows and opens the rest in a sheet. */
const MAX_INLINE_ROW_COUNT = 14;
const PREVIEW_ROW_COUNT = 10;

export function TableCell(props: TextProps) {
  return <Text numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE} {...props} />;
}

export function TableHeading(props: TextProps) {
  return <TableCell variant="caption" color="textSecondary" {...props} />;
}

interface TableCardProps<Row> {
  title: string;
  accessory?: string;
  header: ReactElement;
  rows: Row[];
  renderRow(row: Row, index: number): ReactElement;
  showAllLabel: string;
  /** Draws exactly these rows and no button, for one segment of the share image. */
  range?: RowRange;
}

export function TableCard<Row>(props: TableCardProps<Row>) {
  const {title, accessory, header, rows, renderRow, showAllLabel, range} = props;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (rows.length === 0) {
    return null;
  }
  const isTruncated = !range && rows.length > MAX_INLINE_ROW_COUNT;
  const {start, end} = range ?? {start: 0, end: isTruncated ? PREVIEW_ROW_COUNT : rows.length};

  return (
    <Card title={title} accessory={accessory}>
      <View>
        {header}
        {rows.slice(start, end).map((row, offset) => (
          <View key={offset}>{renderRow(row, start + offset)}</View>
        ))}
      </View>
      {isTruncated && (
        <>
          <Button
            variant="secondary"
            size="small"
            label={showAllLabel}
            onPress={() => setIsSheetVisible(true)}
          />
          <Sheet
            isVisible={isSheetVisible}
            isScrollable={false}
            title={title}
            onClose={() => setIsSheetVisible(false)}>
            {header}
            <FlatList
              data={rows}
              renderItem={({item, index}) => renderRow(item, index)}
              initialNumToRender={24}
              style={styles.list}
              contentContainerStyle={styles.listContent}
            />
          </Sheet>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  list: {flexGrow: 0, marginTop: -spacing.md, marginHorizontal: -spacing.xl},
  listContent: {paddingHorizontal: spacing.xl},
});
