import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Schemas} from '../../models/types';
import {employeeSwitched} from '../staff/employeeSwitchSlice';

export const MIN_FEEDBACK_LENGTH = 10;
export const MAX_FEEDBACK_LENGTH = 1000;

type FeedbackContent = Omit<Schemas['Feedback'], 'id'>;

interface FeedbackDraft extends FeedbackContent {
  /** Set by the first attempt, so that the server stores a repeat of the same text once. */
  id?: string;
}

const initialState: FeedbackDraft = {category: 'suggestion', message: ''};

export const feedbackSlice = createSlice({
  name: 'feedback',
  initialState,
  reducers: {
    feedbackEdited: ({category, message}, {payload}: PayloadAction<Partial<FeedbackContent>>) => ({
      category,
      message,
      ...payload,
    }),
    feedbackSubmitted(state, {payload: id}: PayloadAction<string>) {
      state.id = id;
    },
    feedbackSent: () => initialState,
  },
  extraReducers: builder => builder.addCase(employeeSwitched, () => initialState),
});

export const {feedbackEdited, feedbackSubmitted, feedbackSent} = feedbackSlice.actions;
