import {useTranslation} from 'react-i18next';

export function useGreeting(now: number): string {
  const {t} = useTranslation();
  const hour = new Date(now).getHours();
  if (hour < 4) {
    return t('home.goodNight');
  }
  if (hour < 12) {
    return t('home.goodMorning');
  }
  return hour < 18 ? t('home.goodAfternoon') : t('home.goodEvening');
}
