import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {PostcardPreview} from '../../components/features/PostcardPreview';
import {SharePostcardButton} from '../../components/features/SharePostcardButton';
import {usePostcardCapture} from '../../components/features/usePostcardCapture';
import {Screen} from '../../components/layout/Screen';
import {ConfirmSheet} from '../../components/sheets/ConfirmPanel';
import {Button, ButtonRow} from '../../components/ui/Button';
import type {Postcard} from '../../domain/postcard';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import type {ScreenProps} from '../../navigation/routes';
import {selectPostcard} from '../../redux/selectors/postcardSelectors';
import {deletePostcard} from '../../redux/thunks/postcardThunks';

export function SavedPostcardScreen({
  navigation,
  route,
}: ScreenProps<'SavedPostcard'>) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {imageRef, captureImage} = usePostcardCapture();
  const [isConfirming, setIsConfirming] = useState(false);
  // Kept after a deletion, so that the card stays visible while the screen closes.
  const [postcard] = useState(
    useAppSelector(state => selectPostcard(state, route.params.postcardId)),
  );

  async function deleteAndClose(deletedPostcard: Postcard) {
    setIsConfirming(false);
    if (await dispatch(deletePostcard(deletedPostcard))) {
      navigation.popTo('PostcardGallery');
    }
  }

  if (!postcard) {
    return <Screen title={t('postcard.title')}>{null}</Screen>;
  }
  return (
    <Screen
      title={t('postcard.title')}
      footer={
        <ButtonRow>
          <Button
            variant="destructive"
            label={t('common.delete')}
            onPress={() => setIsConfirming(true)}
          />
          <SharePostcardButton
            postcard={postcard}
            captureImage={captureImage}
          />
        </ButtonRow>
      }>
      <PostcardPreview content={postcard} imageRef={imageRef} />
      {isConfirming && (
        <ConfirmSheet
          title={t('postcard.deleteTitle')}
          message={t('postcard.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={() => deleteAndClose(postcard)}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
