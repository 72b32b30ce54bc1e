import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';
import {
  postcardSchema,
  type BirthPlace,
  type Postcard,
} from '../../domain/postcard';

export const storedPostcardsSchema = z.object({
  records: z.array(postcardSchema),
});

interface PostcardDraft {
  /** YYYY-MM-DD, or null for today. */
  birthDate: string | null;
  place: BirthPlace | null;
  caption: string;
}

interface PostcardsState {
  /** Newest first. */
  records: Postcard[];
  /** The form's values. They outlive the screen, so that going back loses nothing. */
  draft: PostcardDraft;
  /** The cards whose images are being written. A reset empties this, which cancels them. */
  savingIds: string[];
}

const initialState: PostcardsState = {
  records: [],
  draft: {birthDate: null, place: null, caption: ''},
  savingIds: [],
};

const postcardsSlice = createSlice({
  name: 'postcards',
  initialState,
  reducers: {
    updatePostcardDraft(
      state,
      {payload}: PayloadAction<Partial<PostcardDraft>>,
    ) {
      Object.assign(state.draft, payload);
    },
    beginPostcardSave(state, {payload: postcardId}: PayloadAction<string>) {
      state.savingIds.push(postcardId);
    },
    endPostcardSave(state, {payload: postcardId}: PayloadAction<string>) {
      state.savingIds = state.savingIds.filter(id => id !== postcardId);
    },
    addPostcard(state, {payload: postcard}: PayloadAction<Postcard>) {
      state.records.unshift(postcard);
    },
    removePostcard(state, {payload: postcardId}: PayloadAction<string>) {
      state.records = state.records.filter(({id}) => id !== postcardId);
    },
  },
});

export const postcardsReducer = postcardsSlice.reducer;
export const {
  addPostcard,
  beginPostcardSave,
  endPostcardSave,
  removePostcard,
  updatePostcardDraft,
} = postcardsSlice.actions;
