import {chunk} from 'lodash-es';
import {Children, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {GAP} from '../../theme/metrics';

/** Lays its children out in equal columns. Their count must be a multiple of `columnCount`. */
export function TileGrid({
  columnCount,
  children,
}: {
  columnCount: number;
  children: ReactNode;
}) {
  return chunk(Children.toArray(children), columnCount).map(
    (tiles, rowIndex) => (
      <View key={rowIndex} style={styles.row}>
        {tiles.map((tile, columnIndex) => (
          <View key={columnIndex} style={styles.cell}>
            {tile}
          </View>
        ))}
      </View>
    ),
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: GAP},
  cell: {flex: 1},
});
