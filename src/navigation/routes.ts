import type {StackScreenProps} from '@react-navigation/stack';
import type {SoundCategoryId} from '../domain/catalogue';

export type RouteParams = {
  Home: undefined;
  Category: {categoryId: SoundCategoryId};
  Mixer: undefined;
  Clock: undefined;
  Breathe: undefined;
  Focus: undefined;
  Postcard: undefined;
  PostcardGallery: undefined;
  SavedPostcard: {postcardId: string};
  Monitor: undefined;
  Alarms: undefined;
  /** Without `alarmId`, the editor creates an alarm. */
  AlarmEditor: {alarmId?: string};
  Ringing: undefined;
  Settings: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> = StackScreenProps<
  RouteParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}
