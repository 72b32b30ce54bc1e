import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';
import {
  CLOCK_COLORS,
  clockPrefsSchema,
  type ClockPrefs,
} from '../../domain/clock';
import {weatherCacheSchema, type WeatherCache} from '../../domain/weather';

export const storedClockSchema = clockPrefsSchema.extend({
  weatherCache: weatherCacheSchema.nullable(),
  /** Stored, so that a restart does not allow an extra request. */
  lastWeatherAttemptAt: z.number().nullable(),
});

type WeatherStatus = 'idle' | 'loading' | 'offline';

type ClockState = z.infer<typeof storedClockSchema> & {
  weatherStatus: WeatherStatus;
};

const initialState: ClockState = {
  colorHex: CLOCK_COLORS.amber,
  brightness: 80,
  showWeather: true,
  hasWeatherConsent: false,
  weatherCache: null,
  lastWeatherAttemptAt: null,
  weatherStatus: 'idle',
};

const clockSlice = createSlice({
  name: 'clock',
  initialState,
  reducers: {
    updateClockPrefs(state, {payload}: PayloadAction<Partial<ClockPrefs>>) {
      Object.assign(state, payload);
    },
    setWeatherStatus(state, {payload}: PayloadAction<WeatherStatus>) {
      state.weatherStatus = payload;
    },
    recordWeatherAttempt(state, {payload: attemptAt}: PayloadAction<number>) {
      state.lastWeatherAttemptAt = attemptAt;
    },
    /** Ignores the reply to an attempt that a reset has since erased. */
    receiveWeather(
      state,
      {payload}: PayloadAction<{attemptAt: number; weather: WeatherCache}>,
    ) {
      if (state.lastWeatherAttemptAt === payload.attemptAt) {
        state.weatherCache = payload.weather;
      }
    },
  },
});

export const clockReducer = clockSlice.reducer;
export const {
  receiveWeather,
  recordWeatherAttempt,
  setWeatherStatus,
  updateClockPrefs,
} = clockSlice.actions;
