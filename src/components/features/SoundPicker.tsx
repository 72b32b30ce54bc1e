import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  getCategorySounds,
  SOUND_CATEGORY_IDS,
  type SoundCategoryId,
} from '../../domain/catalogue';
import {AppText} from '../ui/AppText';
import {ChoiceRow} from '../ui/ListRow';
import {SoundBadge} from './SoundBadge';

interface SoundPickerProps {
  selectedIds: string[];
  onSelect(soundId: string): void;
  /** The categories in the order to list them. */
  categoryIds?: readonly SoundCategoryId[];
}

/** The catalogue by category, as the content of a sheet. */
export function SoundPicker({
  selectedIds,
  onSelect,
  categoryIds = SOUND_CATEGORY_IDS,
}: SoundPickerProps) {
  const {t} = useTranslation();
  return categoryIds.map(categoryId => (
    <View key={categoryId}>
      <AppText role="heading" variant="chip" isSecondary>
        {t(`categories.${categoryId}.name`)}
      </AppText>
      {getCategorySounds(categoryId).map(({id, name}) => (
        <ChoiceRow
          key={id}
          label={name}
          leading={<SoundBadge soundId={id} size={40} />}
          isSelected={selectedIds.includes(id)}
          onPress={() => onSelect(id)}
        />
      ))}
    </View>
  ));
}
