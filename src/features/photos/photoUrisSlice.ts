import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

const initialState: Record<string, string> = {};

/** The URIs found since the app started, by photo id. They can change between starts on iOS. */
export const photoUrisSlice = createSlice({
  name: 'photoUris',
  initialState,
  reducers: {
    photoLocated(state, {payload}: PayloadAction<{photoId: string; uri: string}>) {
      state[payload.photoId] = payload.uri;
    },
  },
});

export const {photoLocated} = photoUrisSlice.actions;
