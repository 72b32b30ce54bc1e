import type {MigrationManifest} from 'redux-persist';
import {z} from 'zod';
import {alarmSchema} from '../../domain/alarm';
import {SENSITIVITIES} from '../../domain/cry/sensitivity';
import {mixItemsSchema, mixSchema, volumeSchema} from '../../domain/mix';
import {monitorEventSchema, soothingMinutesSchema} from '../../domain/monitor';
import {timerMinutesSchema} from '../../domain/sleepTimer';
import type {RootState} from '../rootReducer';
import {storedClockSchema} from '../slices/clockSlice';
import {storedFocusSchema} from '../slices/focusSlice';
import {refusedPermissionsSchema} from '../slices/permissionsSlice';
import {storedPostcardsSchema} from '../slices/postcardsSlice';
import {settingsSchema} from '../slices/settingsSlice';

/** Raise this with any change to the schemas below, and add a migration and a fixture. */
export const STORAGE_VERSION = 1;

/** Keyed by the version that each one produces. */
export const MIGRATIONS: MigrationManifest = {};

/** The fields that are stored, by slice. All others start from their initial values. */
export const STORED_SLICES = {
  alarms: z.object({records: z.array(alarmSchema)}),
  clock: storedClockSchema,
  focus: storedFocusSchema,
  mixes: z.object({records: z.array(mixSchema)}),
  monitor: z.object({
    sensitivity: z.enum(SENSITIVITIES),
    soothingMixId: z.string().nullable(),
    soothingMin: soothingMinutesSchema,
    events: z.array(monitorEventSchema),
  }),
  permissions: z.object({refused: refusedPermissionsSchema}),
  player: z.object({
    items: mixItemsSchema,
    mixId: z.string().nullable(),
    masterVolume: volumeSchema,
    defaultTimerMin: timerMinutesSchema.nullable(),
  }),
  postcards: storedPostcardsSchema,
  settings: settingsSchema,
} satisfies {[Name in keyof RootState]?: z.ZodType<Partial<RootState[Name]>>};

export type StoredSliceName = keyof typeof STORED_SLICES;

export const STORED_SLICE_NAMES = Object.keys(
  STORED_SLICES,
) as StoredSliceName[];
