import { useMutation } from '@tanstack/react-query';

import { downloadMemberData } from '../api/account';
import { useDependencies } from '../context/DependenciesContext';
import { useStudioTime } from './useStudioTime';

/** The mutation that downloads everything stored about the member and opens the share sheet. */
export function useDataExport() {
  const { apiClient, serverClock, services } = useDependencies();
  const { getDayKey } = useStudioTime();
  return useMutation({
    mutationFn: async () =>
      services.fileSharing.shareFile({
        fileName: `pedalume-data-${getDayKey(serverClock.getTime())}.json`,
        mimeType: 'application/json',
        bytes: await downloadMemberData(apiClient),
      }),
  });
}
