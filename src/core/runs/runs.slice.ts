import {createEntityAdapter, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Run} from '../../domain/runs/run';
import {getNextUpdatedAt} from '../../domain/runs/timestamps';

export const runsAdapter = createEntityAdapter<Run>({
  sortComparer: (first, second) => second.startedAt - first.startedAt,
});

export type RunChanges = Partial<
  Pick<
    Run,
    | 'title'
    | 'notes'
    | 'distanceScale'
    | 'distanceM'
    | 'avgPaceSPerKm'
    | 'avgStrideM'
    | 'bestEffortsS'
    | 'deleted'
  >
>;

export const runsSlice = createSlice({
  name: 'runs',
  initialState: runsAdapter.getInitialState(),
  reducers: {
    runsAdded: runsAdapter.setMany,
    runEdited(state, action: PayloadAction<{id: string; changes: RunChanges; wallTimeMs: number}>) {
      const {id, changes, wallTimeMs} = action.payload;
      const run = state.entities[id];
      if (run) {
        const updatedAt = getNextUpdatedAt(run.updatedAt, wallTimeMs);
        Object.assign(run, changes, {updatedAt, syncState: 'local'});
      }
    },
  },
});

export const {runsAdded, runEdited} = runsSlice.actions;
