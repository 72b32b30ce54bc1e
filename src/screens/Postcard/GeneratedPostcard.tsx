import Calendar from 'lucide-react-native/icons/calendar';
import Check from 'lucide-react-native/icons/check';
import {useTranslation} from 'react-i18next';
import {useDateAndPlace} from '../../components/features/PostcardPicture';
import {PostcardPreview} from '../../components/features/PostcardPreview';
import {SharePostcardButton} from '../../components/features/SharePostcardButton';
import {usePostcardCapture} from '../../components/features/usePostcardCapture';
import {Screen} from '../../components/layout/Screen';
import {AppText} from '../../components/ui/AppText';
import {Button, ButtonRow} from '../../components/ui/Button';
import {TouchableCard} from '../../components/ui/Card';
import {Icon} from '../../components/ui/Icon';
import type {PostcardContent} from '../../domain/postcard';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {
  selectIsPostcardSaved,
  selectIsSavingPostcard,
} from '../../redux/selectors/postcardSelectors';
import {savePostcard} from '../../redux/thunks/postcardThunks';
import {BUTTON_HEIGHT, GAP} from '../../theme/metrics';
import {GalleryButton} from './GalleryButton';
import {useStyles} from './styles';

interface GeneratedPostcardProps {
  content: PostcardContent;
  onEdit(): void;
}

export function GeneratedPostcard({content, onEdit}: GeneratedPostcardProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const {imageRef, captureImage} = usePostcardCapture();
  const dateAndPlace = useDateAndPlace(content);
  const isSaving = useAppSelector(selectIsSavingPostcard);
  const isSaved = useAppSelector(state =>
    selectIsPostcardSaved(state, content),
  );

  const footer = (
    <ButtonRow>
      <Button
        variant="secondary"
        icon={isSaved ? Check : undefined}
        label={isSaved ? t('postcard.saved') : t('common.save')}
        disabled={isSaving || isSaved}
        onPress={() => dispatch(savePostcard(content, captureImage))}
      />
      <SharePostcardButton postcard={content} captureImage={captureImage} />
    </ButtonRow>
  );

  return (
    <Screen
      title={t('postcard.title')}
      headerAction={<GalleryButton />}
      footer={footer}>
      <PostcardPreview
        content={content}
        imageRef={imageRef}
        reservedHeight={BUTTON_HEIGHT + GAP}
      />
      <TouchableCard onPress={onEdit} style={styles.editRow}>
        <Icon icon={Calendar} size={20} />
        <AppText numberOfLines={1} style={styles.fill}>
          {dateAndPlace}
        </AppText>
        <AppText variant="label">{t('postcard.edit')}</AppText>
      </TouchableCard>
    </Screen>
  );
}
