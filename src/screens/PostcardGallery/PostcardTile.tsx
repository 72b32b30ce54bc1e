import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  PostcardMoon,
  PostcardSky,
} from '../../components/features/PostcardScene';
import {SceneCanvas} from '../../components/scenes/SceneCanvas';
import {AppText} from '../../components/ui/AppText';
import {TouchableCard} from '../../components/ui/Card';
import type {Postcard} from '../../domain/postcard';
import {useFormatters} from '../../hooks/useFormatters';
import {styles} from './styles';

const SCENE = {width: 170, height: 150};
const MOON = {x: SCENE.width / 2, y: SCENE.height / 2, radius: 42};

/** Draws the moon instead of decoding the card's image, whose text is illegible at this size. */
export const PostcardTile = memo(
  ({postcard, width}: {postcard: Postcard; width: number}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const {formatCalendarDate} = useFormatters();
    const {id, caption, phaseName, birthDate, placeLabel} = postcard;
    return (
      <TouchableCard
        onPress={() => navigation.navigate('SavedPostcard', {postcardId: id})}
        style={[styles.tile, {width}]}>
        <View style={{aspectRatio: SCENE.width / SCENE.height}}>
          <SceneCanvas {...SCENE}>
            <PostcardSky {...SCENE} content={postcard} />
            <PostcardMoon {...MOON} moon={postcard} />
          </SceneCanvas>
        </View>
        <View style={styles.tileText}>
          <AppText variant="chip" numberOfLines={2}>
            {caption || t(`moon.phases.${phaseName}`)}
          </AppText>
          <AppText variant="caption" isSecondary>
            {formatCalendarDate(birthDate)}
          </AppText>
          <AppText variant="caption" isSecondary numberOfLines={1}>
            {placeLabel}
          </AppText>
        </View>
      </TouchableCard>
    );
  },
);
