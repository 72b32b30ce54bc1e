import {StyleSheet, View} from 'react-native';
import type {MixItem} from '../../domain/mix';
import {SoundBadge} from './SoundBadge';

export function MixBadges({items}: {items: MixItem[]}) {
  return (
    <View style={styles.badges}>
      {items.map(({soundId}) => (
        <SoundBadge key={soundId} soundId={soundId} size={32} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: {flexDirection: 'row', gap: 4},
});
