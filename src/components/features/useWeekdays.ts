import {useTranslation} from 'react-i18next';

/** Monday first, so that the working week and the weekend each stay together. */
const DISPLAY_ORDER = [1, 2, 3, 4, 5, 6, 0];

export function useWeekdays() {
  const {t} = useTranslation();
  const names = t('alarm.weekdayNames', {returnObjects: true});
  const initials = t('alarm.weekdayInitials', {returnObjects: true});
  return DISPLAY_ORDER.map(day => ({
    day,
    name: names[day],
    initial: initials[day],
  }));
}
