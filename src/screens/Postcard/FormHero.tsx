import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  PostcardLandscape,
  PostcardMoon,
  PostcardSky,
} from '../../components/features/PostcardScene';
import {SceneCanvas} from '../../components/scenes/SceneCanvas';
import {AppText} from '../../components/ui/AppText';
import {createPostcardContent, type BirthPlace} from '../../domain/postcard';
import {useStyles} from './styles';

const SCENE_HEIGHT = 260;
const MOON = {y: 112, radius: 64};
const DEFAULT_PLACE = {name: '', lat: 0, lon: 0};

interface FormHeroProps {
  birthDate: string;
  place: BirthPlace | null;
}

/** The moon for the form's current values, in the height that the fields leave. */
export const FormHero = memo(({birthDate, place}: FormHeroProps) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const [aspectRatio, setAspectRatio] = useState(1.25);
  const scene = {width: SCENE_HEIGHT * aspectRatio, height: SCENE_HEIGHT};
  const content = createPostcardContent(birthDate, place ?? DEFAULT_PLACE, '');
  return (
    <>
      <View
        onLayout={({nativeEvent: {layout}}) => {
          if (layout.height > 0) {
            setAspectRatio(layout.width / layout.height);
          }
        }}
        style={styles.hero}>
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
