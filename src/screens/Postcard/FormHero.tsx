import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {
  PostcardLandscape,
  PostcardMoon,
  PostcardSky,
} from '../../components/features/PostcardScene';
import {useContentPadding} from '../../components/layout/useContentPadding';
import {SceneCanvas} from '../../components/scenes/SceneCanvas';
import {AppText} from '../../components/ui/AppText';
import {createPostcardContent, type BirthPlace} from '../../domain/postcard';
import {useStyles} from './styles';

const SCENE_HEIGHT = 260;
const MOON = {y: 112, radius: 64};
/** The picture takes the height that the rest of the form leaves. */
const FORM_HEIGHT = 560;
const MIN_HEIGHT = 96;
const DEFAULT_PLACE = {name: '', lat: 0, lon: 0};

interface FormHeroProps {
  birthDate: string;
  place: BirthPlace | null;
}

/** The moon for the form's current values, which follows the date picker. */
export const FormHero = memo(({birthDate, place}: FormHeroProps) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const windowSize = useWindowDimensions();
  const width = windowSize.width - 2 * useContentPadding();
  const height = Math.max(MIN_HEIGHT, windowSize.height - FORM_HEIGHT);
  const scene = {width: (SCENE_HEIGHT * width) / height, height: SCENE_HEIGHT};
  const content = createPostcardContent(birthDate, place ?? DEFAULT_PLACE, '');
  return (
    <>
      <View style={[styles.hero, {height}]}>
        <SceneCanvas {...scene}>
          <PostcardSky {...scene} content={content} />
          <PostcardMoon {...MOON} x={scene.width / 2} moon={content} />
          <PostcardLandscape {...scene} />
        </SceneCanvas>
      </View>
      <AppText isSecondary isCentered>
        {t('postcard.intro')}
      </AppText>
    </>
  );
});
