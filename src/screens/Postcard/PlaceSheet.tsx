import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {BottomSheet} from '../../components/sheets/BottomSheet';
import {AppText} from '../../components/ui/AppText';
import {Notice} from '../../components/ui/Notice';
import {TextField} from '../../components/ui/TextField';
import {searchCities} from '../../domain/cities/searchCities';
import type {BirthPlace} from '../../domain/postcard';
import {CityResults} from './CityResults';
import {CurrentLocationRow} from './CurrentLocationRow';
import {useStyles} from './styles';
import type {CityList} from './useCityIndex';

const MAX_QUERY_LENGTH = 80;
/** The part of the sheet above the results, with the search field. */
const SHEET_HEADER_HEIGHT = 200;

interface PlaceSheetProps {
  cityList: CityList;
  onSelect(place: BirthPlace): void;
  onClose(): void;
}

export function PlaceSheet({cityList, onSelect, onClose}: PlaceSheetProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {height: windowHeight} = useWindowDimensions();
  const [query, setQuery] = useState('');
  const {index, hasFailed, retryLoad} = cityList;
  const cities = index ? searchCities(index, query) : [];

  function renderBody() {
    if (query.trim() === '') {
      return (
        <>
          <CurrentLocationRow cityIndex={index} onSelect={onSelect} />
          <AppText isSecondary style={styles.hint}>
            {t('postcard.search.hint')}
          </AppText>
        </>
      );
    }
    if (hasFailed) {
      return (
        <Notice
          message={t('postcard.search.loadFailed')}
          action={{label: t('postcard.search.retry'), onPress: retryLoad}}
        />
      );
    }
    return index ? (
      <CityResults cities={cities} onSelect={onSelect} />
    ) : (
      <AppText isSecondary>{t('postcard.search.loading')}</AppText>
    );
  }

  return (
    <BottomSheet title={t('postcard.birthPlace')} onClose={onClose}>
      <TextField
        autoFocus
        autoCorrect={false}
        autoCapitalize="words"
        returnKeyType="search"
        maxLength={MAX_QUERY_LENGTH}
        label={t('postcard.search.label')}
        placeholder={t('postcard.search.placeholder')}
        value={query}
        onChangeText={setQuery}
      />
      {/* Keeps the sheet at full height, so that the field stays put as the results change. */}
      <View
        style={[
          styles.searchBody,
          {minHeight: windowHeight - SHEET_HEADER_HEIGHT},
        ]}>
        {renderBody()}
        <AppText variant="caption" isSecondary>
          {t('postcard.search.credit')}
        </AppText>
      </View>
    </BottomSheet>
  );
}
