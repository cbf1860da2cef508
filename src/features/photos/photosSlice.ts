import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

const initialState: {uploadIds: string[]} = {uploadIds: []};

export const photosSlice = createSlice({
  name: 'photos',
  initialState,
  reducers: {
    photoAdded(state, {payload: photoId}: PayloadAction<string>) {
      state.uploadIds.push(photoId);
    },
    photoUploadEnded(state, {payload: photoId}: PayloadAction<string>) {
      state.uploadIds = state.uploadIds.filter(id => id !== photoId);
    },
  },
});

export const {photoAdded, photoUploadEnded} = photosSlice.actions;
