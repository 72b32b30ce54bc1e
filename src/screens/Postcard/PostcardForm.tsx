import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Screen} from '../../components/layout/Screen';
import {AppText} from '../../components/ui/AppText';
import {Button} from '../../components/ui/Button';
import {TextField} from '../../components/ui/TextField';
import {
  createPostcardContent,
  getLocalDate,
  isCaptionTooLong,
  MAX_CAPTION_LENGTH,
  MIN_BIRTH_DATE,
  type PostcardContent,
} from '../../domain/postcard';
import {MINUTE_MS} from '../../domain/time';
import {useFormatters} from '../../hooks/useFormatters';
import {useNow} from '../../hooks/useNow';
import {useServices} from '../../hooks/useServices';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {updatePostcardDraft} from '../../redux/slices/postcardsSlice';
import {FormHero} from './FormHero';
import {GalleryButton} from './GalleryButton';
import {PlaceField} from './PlaceField';
import {PlaceSheet} from './PlaceSheet';
import {useStyles} from './styles';
import type {CityList} from './useCityIndex';

interface PostcardFormProps {
  cityList: CityList;
  onGenerate(content: PostcardContent): void;
}

export function PostcardForm({cityList, onGenerate}: PostcardFormProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const {formatCalendarDate} = useFormatters();
  const {DatePicker} = useServices().pickers;
  const today = getLocalDate(useNow(15 * MINUTE_MS));
  const draft = useAppSelector(state => state.postcards.draft);
  const {place, caption} = draft;
  const birthDate = draft.birthDate ?? today;
  const [isChoosingPlace, setIsChoosingPlace] = useState(false);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const isCaptionInvalid = isCaptionTooLong(caption);

  function generatePostcard() {
    setHasSubmitted(true);
    if (!place) {
      setIsChoosingPlace(true);
    } else if (!isCaptionInvalid) {
      onGenerate(createPostcardContent(birthDate, place, caption));
    }
  }

  return (
    <Screen
      title={t('postcard.title')}
      headerAction={<GalleryButton />}
      footer={
        <Button label={t('postcard.generate')} onPress={generatePostcard} />
      }>
      <FormHero birthDate={birthDate} place={place} />
      <View style={styles.field}>
        <AppText variant="chip" isSecondary>
          {t('postcard.birthDate')}
        </AppText>
        <DatePicker
          accessibilityLabel={t('postcard.birthDate')}
          value={birthDate}
          displayText={formatCalendarDate(birthDate)}
          minimumDate={MIN_BIRTH_DATE}
          maximumDate={today}
          onChange={date => dispatch(updatePostcardDraft({birthDate: date}))}
        />
      </View>
      <PlaceField
        place={place}
        error={hasSubmitted && !place ? t('postcard.placeMissing') : null}
        onPress={() => setIsChoosingPlace(true)}
      />
      <TextField
        label={t('postcard.caption')}
        placeholder={t('postcard.captionPlaceholder')}
        characterLimit={MAX_CAPTION_LENGTH}
        value={caption}
        error={
          isCaptionInvalid
            ? t('common.tooLong', {limit: MAX_CAPTION_LENGTH})
            : null
        }
        onChangeText={text => dispatch(updatePostcardDraft({caption: text}))}
      />
      {isChoosingPlace && (
        <PlaceSheet
          cityList={cityList}
          onClose={() => setIsChoosingPlace(false)}
          onSelect={selectedPlace => {
            dispatch(updatePostcardDraft({place: selectedPlace}));
            setIsChoosingPlace(false);
          }}
        />
      )}
    </Screen>
  );
}
