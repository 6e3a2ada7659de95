import { useMutation } from '@tanstack/react-query';

import { deletePhoto, updateProfile, uploadPhoto } from '../api/account';
import { useDependencies } from '../context/DependenciesContext';
import { queryKeys } from './queryKeys';
import { useSetMember } from './useMember';

function useProfileMutation(mutationFn) {
  const { queryClient } = useDependencies();
  const setMember = useSetMember();
  return useMutation({
    mutationFn,
    onSuccess(member) {
      setMember(member);
      // Leaderboards contain the member's name and photo.
      queryClient.invalidateQueries({ queryKey: queryKeys.studio });
      queryClient.invalidateQueries({ queryKey: queryKeys.results });
    },
  });
}

/** The mutation that takes the changed Member fields. */
export function useUpdateProfile() {
  const { apiClient } = useDependencies();
  return useProfileMutation((changes) => updateProfile(apiClient, changes));
}

/** The mutation that takes the picked photo's JPEG bytes, or null to remove the photo. */
export function useUpdatePhoto() {
  const { apiClient } = useDependencies();
  return useProfileMutation((bytes) => (bytes ? uploadPhoto(apiClient, bytes) : deletePhoto(apiClient)));
}
