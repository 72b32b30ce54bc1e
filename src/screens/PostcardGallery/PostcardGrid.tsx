import {FlatList, useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useContentPadding} from '../../components/layout/useContentPadding';
import type {Postcard} from '../../domain/postcard';
import {GAP, GUTTER} from '../../theme/metrics';
import {PostcardTile} from './PostcardTile';
import {styles} from './styles';

const COLUMN_COUNT = 2;

/** Mounts only the rows near the viewport, so its cost does not grow with `postcards`. */
export function PostcardGrid({postcards}: {postcards: Postcard[]}) {
  const insets = useSafeAreaInsets();
  const paddingHorizontal = useContentPadding();
  const gridWidth = useWindowDimensions().width - 2 * paddingHorizontal;
  const tileWidth = (gridWidth - GAP * (COLUMN_COUNT - 1)) / COLUMN_COUNT;
  return (
    <FlatList
      data={postcards}
      numColumns={COLUMN_COUNT}
      initialNumToRender={4}
      maxToRenderPerBatch={4}
      windowSize={5}
      renderItem={({item}) => (
        <PostcardTile postcard={item} width={tileWidth} />
      )}
      columnWrapperStyle={styles.row}
      contentContainerStyle={[
        styles.grid,
        {paddingHorizontal, paddingBottom: insets.bottom + GUTTER},
      ]}
    />
  );
}
