/** Changes to the signed-in account, and to the records on the phone that belong to it. */
import sumBy from 'lodash-es/sumBy';
import type { Schemas, User } from '@/api/types';
import { baseApi } from '@/store/base-api';
import type { AppThunk } from '@/store/store';
import { collectContributions } from '../catalog/collect-contributions';
import { createContributionContext } from '../catalog/contributions';
import { discardSession, storeUser } from './session-thunks';

export interface RecordCounts {
  total: number;
  unsent: number;
}

export function updateDisplayName(displayName: string): AppThunk {
  return async (dispatch, _getState, { http }) => {
    const { data } = await http.patch<User>('/me', {
      displayName,
    } satisfies Schemas['PatchedUpdateUserRequest']);
    await dispatch(storeUser(data));
  };
}

export function signOutOtherDevices(): AppThunk {
  return async (_dispatch, _getState, { http }) => {
    await http.post('/auth/logout-others');
  };
}

export function countAccountRecords(): AppThunk<Promise<RecordCounts>> {
  return async (_dispatch, getState, dependencies) => {
    const context = createContributionContext(dependencies, getState());
    const counts = await collectContributions(dependencies, async miniApp => {
      const source = await miniApp.loadAccountData?.();
      return source && [await source.countRecords(context)];
    });
    return { total: sumBy(counts, 'total'), unsent: sumBy(counts, 'unsent') };
  };
}

/** Nothing on the phone changes unless the server has deleted the account. */
export function deleteAccount(recordAction: 'keep' | 'erase'): AppThunk {
  return async (dispatch, getState, dependencies) => {
    const context = createContributionContext(dependencies, getState());
    await dependencies.http.delete('/me');
    // The session ends first, so that no sync takes the released records back into the account.
    await dispatch(discardSession()).catch(
      context.services.crashReporter.reportError,
    );
    const releases = await collectContributions(dependencies, async miniApp => {
      const source = await miniApp.loadAccountData?.();
      await source?.releaseRecords(context, recordAction);
      return source && [{ tags: source.tags }];
    });
    // The tag types are declared by the mini-apps, so they are unknown here.
    const tags = releases.flatMap(release => release.tags) as 'AnyRecord'[];
    dispatch(baseApi.util.invalidateTags(['AnyRecord', ...tags]));
  };
}
