import type { AiJob, AiResult, AiToolId } from '@/api/types';
import { useRootNavigation } from '@/features/catalog/routes';
import { useRequireSignIn } from '@/features/session/use-require-sign-in';
import { useAppDispatch, useAppSelector } from '@/store/store';
import { closeRun, startRun } from './run-thunks';
import { type AiRequest, type AiRun, selectRun, setRun } from './runs-slice';

export interface AiTool<Id extends AiToolId> {
  id: Id;
  run: AiRun | undefined;
  /** The last request, from which a reopened form starts. */
  request: AiRequest<Id> | undefined;
  result: AiResult<Id> | undefined;
  /** Asks a guest to sign in first, and shows the Paywall when credits or the plan fall short. */
  generate(request: AiRequest<Id>): void;
  showForm(): void;
  changeResult(result: AiResult<Id>): void;
}

export function useAiTool<Id extends AiToolId>(id: Id): AiTool<Id> {
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const requireSignIn = useRequireSignIn();
  const run = useAppSelector(state => selectRun(state, id));

  const runRequest = async (request: AiRequest<Id>): Promise<void> => {
    const code = (await dispatch(startRun(id, request)))?.code;
    if (
      navigation.isFocused() &&
      (code === 'quota_exceeded' || code === 'plan_required')
    ) {
      navigation.navigate('Paywall', {
        miniAppId: id,
        reason: code === 'quota_exceeded' ? 'quota' : undefined,
      });
    }
  };

  return {
    id,
    run,
    request: run?.request as AiRequest<Id> | undefined,
    result:
      run?.phase === 'done' ? (run.job?.result as AiResult<Id>) : undefined,
    generate: request => requireSignIn(() => runRequest(request)),
    changeResult: result =>
      run &&
      dispatch(
        setRun({
          toolId: id,
          run: { ...run, job: { ...run.job, result } as AiJob },
        }),
      ),
    showForm: () => dispatch(closeRun(id)),
  };
}
