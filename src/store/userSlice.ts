import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {User} from '../domain/model/profile';

export const userSlice = createSlice({
  name: 'user',
  initialState: null as User | null,
  reducers: {
    userSaved: (_state, action: PayloadAction<User>) => action.payload,
  },
});

export const {userSaved} = userSlice.actions;
