import {z} from 'zod';
import {coordinatesSchema, type Coordinates} from './coordinates';
import {getMoonPhase, MOON_PHASE_NAMES, type MoonPhase} from './moonPhase';
import {countCharacters, normalizeText} from './text';
import {HOUR_MS, MINUTE_MS} from './time';

export const MIN_BIRTH_DATE = '1900-01-01';
export const MAX_CAPTION_LENGTH = 40;

/** In pixels. */
export const POSTCARD_IMAGE_SIZE = {width: 1080, height: 1530};

const LONGITUDE_DEGREES_PER_HOUR = 15;

export const postcardSchema = coordinatesSchema.extend({
  id: z.string(),
  birthDate: z.iso.date(),
  placeLabel: z.string().min(1),
  phaseName: z.enum(MOON_PHASE_NAMES),
  illumination: z.number().min(0).max(1),
  ageDays: z.number().min(0),
  caption: z.string(),
  /** A file name for `ImageFiles`, so it has no directory. */
  imagePath: z
    .string()
    .regex(/^[\w-]+\.png$/)
    .nullable(),
  createdAt: z.number(),
});

export type Postcard = z.infer<typeof postcardSchema>;

/** What a card shows, whether or not it has been saved. */
export type PostcardContent = Omit<Postcard, 'id' | 'imagePath' | 'createdAt'>;

export interface BirthPlace extends Coordinates {
  /** Printed on the card. */
  name: string;
  /** Shown only in the form, to tell places of one name apart. */
  area?: string;
}

/** The phone's calendar day at `timestamp`, as YYYY-MM-DD. */
export function getLocalDate(timestamp: number): string {
  const offsetMs = new Date(timestamp).getTimezoneOffset() * MINUTE_MS;
  return new Date(timestamp - offsetMs).toISOString().split('T')[0];
}

/** The phase at local mean noon, which needs no time zone. `birthDate` is YYYY-MM-DD. */
export function getBirthMoonPhase(birthDate: string, lon: number): MoonPhase {
  const noonUtc = Date.parse(`${birthDate}T12:00:00Z`);
  return getMoonPhase(
    new Date(noonUtc - (lon / LONGITUDE_DEGREES_PER_HOUR) * HOUR_MS),
  );
}

export function isCaptionTooLong(caption: string): boolean {
  return countCharacters(caption) > MAX_CAPTION_LENGTH;
}

export function createPostcardContent(
  birthDate: string,
  {name, lat, lon}: BirthPlace,
  caption: string,
): PostcardContent {
  return {
    birthDate,
    placeLabel: name,
    lat,
    lon,
    caption: normalizeText(caption),
    ...getBirthMoonPhase(birthDate, lon),
  };
}
