import {range} from 'lodash-es';
import {useId} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {Slider} from '../../components/ui/Slider';
import {convertHueToColor, getColorHue, MAX_HUE} from '../../domain/clock';
import {HUE_TRACK_HEIGHT, styles} from './styles';

const GRADIENT_HUES = range(0, 361, 60);

interface HueSliderProps {
  colorHex: string;
  opacity: number;
  onChange(colorHex: string): void;
}

export function HueSlider({colorHex, opacity, onChange}: HueSliderProps) {
  const {t} = useTranslation();
  const gradientId = useId();
  return (
    <View style={styles.hueSlider}>
      <View style={[styles.hueTrack, {opacity}]}>
        <Svg aria-hidden width="100%" height={HUE_TRACK_HEIGHT}>
          <Defs>
            <LinearGradient id={gradientId}>
              {GRADIENT_HUES.map(hue => (
                <Stop
                  key={hue}
                  offset={hue / 360}
                  stopColor={convertHueToColor(hue)}
                />
              ))}
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <Slider
        label={t('clock.hue')}
        value={getColorHue(colorHex)}
        max={MAX_HUE}
        color="transparent"
        trackColor="transparent"
        onChange={hue => onChange(convertHueToColor(hue))}
      />
    </View>
  );
}
