import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {TileGrid} from '../../components/layout/TileGrid';
import {useContentPadding} from '../../components/layout/useContentPadding';
import {CategoryScene} from '../../components/scenes/CategoryScene';
import {
  SCENE_HEIGHT,
  SCENE_WIDTH,
} from '../../components/scenes/categoryScenes';
import {SceneCaption} from '../../components/scenes/SceneCaption';
import {AppText} from '../../components/ui/AppText';
import {Touchable} from '../../components/ui/Touchable';
import {
  getCategorySounds,
  SOUND_CATEGORY_IDS,
  type CategoryId,
} from '../../domain/catalogue';
import {MAX_MIX_ITEMS} from '../../domain/mix';
import {GAP} from '../../theme/metrics';
import {NIGHT_THEME} from '../../theme/themes';
import {useStyles} from './styles';

interface CategoryTileProps {
  categoryId: CategoryId;
  caption: string;
  onPress(): void;
}

function CategoryTile({categoryId, caption, onPress}: CategoryTileProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const tileWidth =
    (useWindowDimensions().width - 2 * useContentPadding() - GAP) / 2;
  // A tile wider than its scene would crop the sky.
  const minHeight = Math.max(
    SCENE_HEIGHT,
    (tileWidth * SCENE_HEIGHT) / SCENE_WIDTH,
  );
  return (
    <Touchable onPress={onPress} style={[styles.categoryTile, {minHeight}]}>
      <CategoryScene categoryId={categoryId} />
      <SceneCaption style={styles.categoryText}>
        <AppText variant="label" color={NIGHT_THEME.text}>
          {t(`categories.${categoryId}.name`)}
        </AppText>
        <AppText variant="caption" color={NIGHT_THEME.secondaryText}>
          {caption}
        </AppText>
      </SceneCaption>
    </Touchable>
  );
}

export function CategoryTiles() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <TileGrid columnCount={2}>
      <CategoryTile
        categoryId="customMixer"
        caption={t('home.blendUpTo', {count: MAX_MIX_ITEMS})}
        onPress={() => navigation.navigate('Mixer')}
      />
      {SOUND_CATEGORY_IDS.map(categoryId => (
        <CategoryTile
          key={categoryId}
          categoryId={categoryId}
          caption={t('home.soundCount', {
            count: getCategorySounds(categoryId).length,
          })}
          onPress={() => navigation.navigate('Category', {categoryId})}
        />
      ))}
    </TileGrid>
  );
}
