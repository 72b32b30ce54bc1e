import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {useContentPadding} from '../../components/layout/useContentPadding';
import {AppText} from '../../components/ui/AppText';
import {TouchableCard} from '../../components/ui/Card';
import {IconBadge} from '../../components/ui/IconBadge';
import type {Mix} from '../../domain/mix';
import {useAppSelector} from '../../hooks/useStore';
import {MixCard} from './MixCard';
import {MixOptionsSheet} from './MixOptionsSheet';
import {useStyles} from './styles';

function FirstMixCard() {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <TouchableCard
      onPress={() => navigation.navigate('Mixer')}
      style={styles.rowCard}>
      <IconBadge icon={Plus} tint="blue" />
      <View style={styles.fill}>
        <AppText variant="label">{t('home.firstMixTitle')}</AppText>
        <AppText variant="caption" isSecondary>
          {t('home.firstMixHint')}
        </AppText>
      </View>
    </TouchableCard>
  );
}

export function SavedMixes() {
  const styles = useStyles();
  const sidePadding = useContentPadding();
  const mixes = useAppSelector(state => state.mixes.records);
  const [editedMix, setEditedMix] = useState<Mix | null>(null);

  if (mixes.length === 0) {
    return <FirstMixCard />;
  }
  return (
    <>
      <FlatList
        horizontal
        data={mixes}
        initialNumToRender={4}
        windowSize={5}
        showsHorizontalScrollIndicator={false}
        renderItem={({item}) => (
          <MixCard mix={item} onOpenOptions={setEditedMix} />
        )}
        style={{marginHorizontal: -sidePadding}}
        contentContainerStyle={[
          styles.mixList,
          {paddingHorizontal: sidePadding},
        ]}
      />
      {editedMix && (
        <MixOptionsSheet mix={editedMix} onClose={() => setEditedMix(null)} />
      )}
    </>
  );
}
