import {View} from 'react-native';
import {Moon} from '../../components/scenes/Moon';
import {Glow, GradientRect, Ridge, Stars} from '../../components/scenes/parts';
import {SceneCanvas} from '../../components/scenes/SceneCanvas';
import {styles} from './styles';

const SIZE = 100;
const MOON_CENTER = {x: 50, y: 42};
const RIDGE = {width: SIZE, bottom: SIZE, amplitude: 5};

export function AppEmblem() {
  return (
    <View style={styles.emblem}>
      <SceneCanvas width={SIZE} height={SIZE}>
        <GradientRect
          width={SIZE}
          height={SIZE}
          colors={['#171C4A', '#173F6B', '#1D8494']}
        />
        <Stars width={SIZE} height={60} count={12} seed={5} />
        <Glow {...MOON_CENTER} radius={46} color="#DDF1FF" opacity={0.3} />
        <Moon {...MOON_CENTER} radius={23} ageDays={24} earthshine={0.06} />
        <Ridge {...RIDGE} y={79} seed={1} colors={['#11627A', '#11627A']} />
        <Ridge {...RIDGE} y={88} seed={4} colors={['#0A4A62', '#0A4A62']} />
      </SceneCanvas>
    </View>
  );
}
