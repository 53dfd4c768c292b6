/** The latest run of each AI tool. It lives in the store so that it survives leaving the screen. */
import {
  createSlice,
  type PayloadAction,
  type WithSlice,
} from '@reduxjs/toolkit';
import type { AiInput, AiJob, AiToolId } from '@/api/types';
import { clearSession } from '@/features/session/session-slice';
import type { ErrorDetails } from '@/lib/errors';
import type { LocalFile } from '@/services/files';
import { rootReducer, type RootState } from '@/store/root-reducer';

export interface AiRequest<Id extends AiToolId = AiToolId> {
  input: AiInput<Id>;
  /** What the form held, from which it is refilled. */
  formValues: object;
  attachment: LocalFile | null;
}

export interface AiRun {
  /** Identifies one press of Generate, so that updates from an abandoned run are ignored. */
  id: string;
  idempotencyKey: string;
  request: AiRequest;
  phase: 'editing' | 'uploading' | 'working' | 'done' | 'failed';
  job?: AiJob;
  /** The downloaded output file. */
  file?: LocalFile;
  error?: ErrorDetails;
}

const slice = createSlice({
  name: 'aiRuns',
  initialState: {} as Partial<Record<AiToolId, AiRun>>,
  reducers: {
    setRun(
      state,
      { payload }: PayloadAction<{ toolId: AiToolId; run: AiRun }>,
    ) {
      state[payload.toolId] = payload.run;
    },
  },
  extraReducers: builder => builder.addCase(clearSession, () => ({})),
});

declare module '@/store/root-reducer' {
  interface InjectedSlices extends WithSlice<typeof slice> {}
}

const { selectSlice } = slice.injectInto(rootReducer);

export const { setRun } = slice.actions;

export function selectRun(
  state: RootState,
  toolId: AiToolId,
): AiRun | undefined {
  return selectSlice(state)[toolId];
}

export function isRunActive(
  run: AiRun | undefined,
): run is AiRun & { phase: 'uploading' | 'working' } {
  return run?.phase === 'uploading' || run?.phase === 'working';
}
