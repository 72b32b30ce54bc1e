import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, Text, View} from 'react-native';
import {POSTCARD_IMAGE_SIZE, type PostcardContent} from '../../domain/postcard';
import {useFormatters} from '../../hooks/useFormatters';
import {FONTS} from '../../theme/metrics';
import {SceneCanvas} from '../scenes/SceneCanvas';
import {
  POSTCARD_BACKGROUND,
  PostcardLandscape,
  PostcardMoon,
  PostcardSky,
} from './PostcardScene';

export const POSTCARD_ASPECT_RATIO =
  POSTCARD_IMAGE_SIZE.width / POSTCARD_IMAGE_SIZE.height;

// The card is designed in these units, and scaled to its width.
const SCENE = {width: 360, height: 360 / POSTCARD_ASPECT_RATIO};
const MOON = {x: SCENE.width / 2, y: 156, radius: 94};
const TEXT_AREA = {top: 268, bottom: 58, side: 22};

const PRIMARY_COLOR = '#FFF8EA';
const SECONDARY_COLOR = '#D0DBF2';

export function useDateAndPlace({birthDate, placeLabel}: PostcardContent) {
  const {t} = useTranslation();
  const date = useFormatters().formatCalendarDate(birthDate);
  return t('postcard.dateAndPlace', {date, place: placeLabel});
}

/** The card's lines of text from top to bottom, with sizes in scene units. */
export function usePostcardLines(content: PostcardContent) {
  const {t} = useTranslation();
  const percent = Math.round(content.illumination * 100);
  return [
    {
      text: t(`moon.phases.${content.phaseName}`),
      style: styles.title,
      size: 30,
      gap: 0,
    },
    {
      text: t('postcard.illumination', {percent}),
      style: styles.detail,
      size: 15,
      gap: 0,
    },
    {text: content.caption, style: styles.caption, size: 18, gap: 14},
    {
      text: useDateAndPlace(content),
      style: styles.detail,
      size: 14,
      gap: content.caption ? 4 : 14,
    },
  ].filter(line => line.text !== '');
}

/** The card at any `width`. It is a picture, so its text ignores the phone's text size. */
export const PostcardPicture = memo(
  ({content, width}: {content: PostcardContent; width: number}) => {
    const scale = width / SCENE.width;
    const lines = usePostcardLines(content);
    return (
      <View style={[styles.picture, {width, height: SCENE.height * scale}]}>
        <SceneCanvas {...SCENE}>
          <PostcardSky {...SCENE} content={content} />
          <PostcardMoon {...MOON} moon={content} />
          <PostcardLandscape {...SCENE} />
        </SceneCanvas>
        <View
          style={[
            styles.textArea,
            {
              marginTop: TEXT_AREA.top * scale,
              marginBottom: TEXT_AREA.bottom * scale,
              marginHorizontal: TEXT_AREA.side * scale,
            },
          ]}>
          {lines.map(({text, style, size, gap}, index) => (
            <Text
              key={index}
              allowFontScaling={false}
              style={[
                styles.line,
                style,
                {
                  fontSize: size * scale,
                  lineHeight: size * 1.3 * scale,
                  marginTop: gap * scale,
                },
              ]}>
              {text}
            </Text>
          ))}
        </View>
      </View>
    );
  },
);

const styles = StyleSheet.create({
  picture: {overflow: 'hidden', backgroundColor: POSTCARD_BACKGROUND},
  textArea: {flex: 1, justifyContent: 'center'},
  line: {textAlign: 'center'},
  title: {fontFamily: FONTS.semiBold, color: PRIMARY_COLOR},
  caption: {fontFamily: FONTS.medium, color: PRIMARY_COLOR},
  detail: {fontFamily: FONTS.regular, color: SECONDARY_COLOR},
});
