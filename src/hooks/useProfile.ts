import { createProfile, type Profile, PROFILE_ID } from '@cuemark/domain';
import { useMemo } from 'react';
import { useRecord } from './useRecords';
import { useServices } from './useServices';

/** The stored profile, or the defaults before its first change. */
export function useProfile(): Profile {
  const { ownerId } = useServices().database;
  const profile = useRecord('profiles', PROFILE_ID);
  return useMemo(() => profile ?? createProfile(ownerId, 0), [profile, ownerId]);
}
