import {isMatch} from 'lodash-es';
import type {PostcardContent} from '../../domain/postcard';
import type {RootState} from '../rootReducer';

export const selectPostcard = (state: RootState, postcardId: string) =>
  state.postcards.records.find(({id}) => id === postcardId);

export const selectIsPostcardSaved = (
  state: RootState,
  content: PostcardContent,
) => state.postcards.records.some(postcard => isMatch(postcard, content));

export const selectIsSavingPostcard = (state: RootState) =>
  state.postcards.savingIds.length > 0;
