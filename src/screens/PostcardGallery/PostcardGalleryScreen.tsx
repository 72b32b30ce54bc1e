import MoonStar from 'lucide-react-native/icons/moon-star';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/layout/Screen';
import {Button} from '../../components/ui/Button';
import {EmptyState} from '../../components/ui/EmptyState';
import {useAppSelector} from '../../hooks/useStore';
import type {ScreenProps} from '../../navigation/routes';
import {PostcardGrid} from './PostcardGrid';

export function PostcardGalleryScreen({
  navigation,
}: ScreenProps<'PostcardGallery'>) {
  const {t} = useTranslation();
  const postcards = useAppSelector(state => state.postcards.records);
  const title = t('postcard.gallery.title');

  if (postcards.length > 0) {
    return (
      <Screen title={title} isScrollable={false}>
        <PostcardGrid postcards={postcards} />
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      hasStars
      footer={
        <Button
          label={t('postcard.gallery.create')}
          onPress={() => navigation.popTo('Postcard')}
        />
      }>
      <EmptyState
        icon={MoonStar}
        tint="cream"
        title={t('postcard.gallery.emptyTitle')}
        message={t('postcard.gallery.emptyMessage')}
      />
    </Screen>
  );
}
