import type {Profile} from '../../domain/profile/profile';
import type {AppThunk} from '../core';
import {profileEdited} from './profile.slice';

export function editProfile(changes: Partial<Profile>): AppThunk {
  return (dispatch, _getState, {services}) => {
    dispatch(profileEdited({changes, wallTimeMs: services.clock.getWallTimeMs()}));
  };
}
