import Share2 from 'lucide-react-native/icons/share-2';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {PostcardContent} from '../../domain/postcard';
import {useAppDispatch} from '../../hooks/useStore';
import {
  sharePostcard,
  type CaptureImage,
} from '../../redux/thunks/postcardThunks';
import {Button} from '../ui/Button';

interface SharePostcardButtonProps {
  postcard: PostcardContent;
  captureImage: CaptureImage;
}

export function SharePostcardButton({
  postcard,
  captureImage,
}: SharePostcardButtonProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [isSharing, setIsSharing] = useState(false);

  async function shareImage() {
    setIsSharing(true);
    await dispatch(sharePostcard(postcard, captureImage));
    setIsSharing(false);
  }

  return (
    <Button
      icon={Share2}
      label={t('postcard.share')}
      disabled={isSharing}
      onPress={shareImage}
    />
  );
}
