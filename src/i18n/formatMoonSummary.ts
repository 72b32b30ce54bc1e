import type {MoonPhase} from '../domain/moonPhase';
import {t} from './i18n';

/** For example "Waxing Crescent · 35%". */
export function formatMoonSummary({
  phaseName,
  illumination,
}: MoonPhase): string {
  return t('moon.summary', {
    phaseName: t(`moon.phases.${phaseName}`),
    percent: Math.round(illumination * 100),
  });
}
