import type {PermissionName} from '../../services/permissions/permissions';
import type {AppThunk} from '../core';

/** Resolves with whether the permission is granted. A failed request counts as a refusal. */
export function requestPermission(name: PermissionName): AppThunk<Promise<boolean>> {
  return async (_dispatch, _getState, {services}) => {
    try {
      return (await services.permissions.requestPermission(name)) === 'granted';
    } catch (error) {
      services.crashReporter.recordError(error, `${name}-permission`);
      return false;
    }
  };
}
