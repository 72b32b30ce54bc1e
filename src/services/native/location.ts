import Geolocation from 'react-native-geolocation-service';
import {MINUTE_MS, SECOND_MS} from '../../domain/time';
import type {Location} from '../location';

const POSITION_OPTIONS: Geolocation.GeoOptions = {
  accuracy: {android: 'balanced', ios: 'kilometer'},
  timeout: 15 * SECOND_MS,
  maximumAge: 30 * MINUTE_MS,
  // The Clock asks all night, and must not open Android's bright location dialog.
  showLocationDialog: false,
  forceRequestLocation: true,
};

export function createLocation(): Location {
  return {
    getCoordinates: () =>
      new Promise((resolve, reject) => {
        Geolocation.getCurrentPosition(
          ({coords}) => resolve({lat: coords.latitude, lon: coords.longitude}),
          ({code, message}) =>
            reject(new Error(`No position (code ${code}): ${message}`)),
          POSITION_OPTIONS,
        );
      }),
  };
}
