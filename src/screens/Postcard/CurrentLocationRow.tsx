import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconBadge} from '../../components/ui/IconBadge';
import {LinkRow} from '../../components/ui/ListRow';
import {Notice} from '../../components/ui/Notice';
import type {CityIndex} from '../../domain/cities/cityIndex';
import type {BirthPlace} from '../../domain/postcard';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {selectPermissionStatus} from '../../redux/selectors/permissionSelectors';
import {locateBirthPlace} from '../../redux/thunks/postcardThunks';
import {resolveDeniedPermission} from '../../redux/thunks/permissionThunks';
import {createPlaceAt} from './createPlaceAt';

interface CurrentLocationRowProps {
  cityIndex: CityIndex | null;
  onSelect(place: BirthPlace): void;
}

export function CurrentLocationRow({
  cityIndex,
  onSelect,
}: CurrentLocationRowProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [status, setStatus] = useState<
    'idle' | 'locating' | 'refused' | 'failed'
  >('idle');
  const isDenied = useAppSelector(
    state => selectPermissionStatus(state, 'location') === 'denied',
  );

  // A slow fix must not replace a place that the user has typed in the meantime.
  const isMountedRef = useRef(true);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  async function selectCurrentLocation() {
    if (status === 'locating') {
      return;
    }
    setStatus('locating');
    try {
      const coordinates = await dispatch(locateBirthPlace());
      if (!coordinates) {
        setStatus('refused');
      } else if (isMountedRef.current) {
        onSelect(createPlaceAt(coordinates, cityIndex));
      }
    } catch {
      setStatus('failed');
    }
  }

  return (
    <>
      <LinkRow
        label={t('postcard.location.use')}
        description={
          status === 'locating'
            ? t('postcard.location.finding')
            : t('postcard.location.reason')
        }
        leading={<IconBadge icon={LocateFixed} tint="blue" size={40} />}
        onPress={selectCurrentLocation}
      />
      {status === 'failed' && (
        <Notice message={t('postcard.location.failed')} />
      )}
      {status === 'refused' && isDenied && (
        <Notice
          message={t('postcard.location.denied')}
          action={{
            label: t('common.openSettings'),
            onPress: () => dispatch(resolveDeniedPermission('location')),
          }}
        />
      )}
    </>
  );
}
