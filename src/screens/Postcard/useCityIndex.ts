import {useCallback, useEffect, useState} from 'react';
import {loadCityIndex} from '../../assets/cities/loadCityIndex';
import type {CityIndex} from '../../domain/cities/cityIndex';

export interface CityList {
  /** Null until the list has loaded. */
  index: CityIndex | null;
  hasFailed: boolean;
  retryLoad(): void;
}

export function useCityIndex(): CityList {
  const [index, setIndex] = useState<CityIndex | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const loadIndex = useCallback(() => {
    setHasFailed(false);
    loadCityIndex().then(setIndex, () => setHasFailed(true));
  }, []);
  useEffect(loadIndex, [loadIndex]);
  return {index, hasFailed, retryLoad: loadIndex};
}
