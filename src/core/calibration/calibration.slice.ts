import {createSlice} from '@reduxjs/toolkit';

export const calibrationSlice = createSlice({name: 'calibration', initialState: {}, reducers: {}});
