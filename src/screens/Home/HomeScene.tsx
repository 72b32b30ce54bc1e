import {memo} from 'react';
import {Moon} from '../../components/scenes/Moon';
import {
  Cloud,
  Glow,
  GradientRect,
  Pines,
  Ridge,
  Stars,
} from '../../components/scenes/parts';
import {SceneCanvas} from '../../components/scenes/SceneCanvas';
import {useAppSelector} from '../../hooks/useStore';
import {selectIsMoonMirrored} from '../../redux/selectors/clockSelectors';
import {useTheme} from '../../theme/ThemeContext';

// Wider than a phone, which crops the sides, so that landscape still shows the moon.
const WIDTH = 900;
const HEIGHT = 260;
const CENTER_X = WIDTH / 2;
const MOON_POSITION = {x: CENTER_X + 86, y: 146};

const NIGHT_COLORS = {
  sky: ['#0F1738', '#1D3565', '#4A7FA6'],
  farRidge: ['#21496F', '#1B3F63'],
  nearRidge: ['#173555', '#142F4D'],
  pines: '#122241',
  moon: '#FDF3DC',
  maria: '#3A4470',
  moonShadow: '#23396A',
};

const DAY_COLORS = {
  sky: ['#C3DEF6', '#9FC7EC', '#F6EBDD'],
  farRidge: ['#B3D3DF', '#C9E2E6'],
  nearRidge: ['#98C4CB', '#BFDEDD'],
  pines: '#6FA3AC',
  moon: '#FFFFFF',
  maria: '#6F9BCB',
  moonShadow: '#9DBFE2',
};

export const HomeScene = memo(({moonAgeDays}: {moonAgeDays: number}) => {
  const {isDark} = useTheme();
  const isMirrored = useAppSelector(selectIsMoonMirrored);
  const colors = isDark ? NIGHT_COLORS : DAY_COLORS;
  const ground = {width: WIDTH, bottom: HEIGHT, hillCount: 2.4};
  return (
    <SceneCanvas width={WIDTH} height={HEIGHT} fadeStartY={224}>
      <GradientRect width={WIDTH} height={HEIGHT} colors={colors.sky} />
      {isDark ? (
        <Stars width={WIDTH} height={175} count={190} seed={5} />
      ) : (
        <Cloud x={CENTER_X - 90} y={166} scale={0.7} color="#F2F7FC" />
      )}
      <Glow {...MOON_POSITION} radius={84} color={colors.moon} opacity={0.26} />
      <Moon
        {...MOON_POSITION}
        radius={26}
        ageDays={moonAgeDays}
        color={colors.moon}
        mariaColor={colors.maria}
        shadowColor={colors.moonShadow}
        isMirrored={isMirrored}
        earthshine={isDark ? 0.1 : 0.2}
      />
      <Ridge
        {...ground}
        y={194}
        amplitude={10}
        seed={3.6}
        colors={colors.farRidge}
      />
      <Ridge
        {...ground}
        y={217}
        amplitude={7}
        seed={0.4}
        colors={colors.nearRidge}
      />
      {[-420, -186, 128, 330].map(offset => (
        <Pines
          key={offset}
          x={CENTER_X + offset}
          y={242}
          count={6}
          height={offset < 0 ? 46 : 38}
          color={colors.pines}
        />
      ))}
    </SceneCanvas>
  );
});
