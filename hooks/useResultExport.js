import { useMutation } from '@tanstack/react-query';

import { downloadResultFit, downloadResultsCsv } from '../api/results';
import { useDependencies } from '../context/DependenciesContext';

/** Opens the share sheet with `result` as a FIT activity or, without a `result`, all rides as CSV. */
export function useResultExport(result) {
  const { apiClient, services } = useDependencies();

  async function downloadFile() {
    if (!result) {
      const bytes = await downloadResultsCsv(apiClient);
      return { fileName: 'pedalume-history.csv', mimeType: 'text/csv', bytes };
    }
    const bytes = await downloadResultFit(apiClient, { resultId: result.id });
    return { fileName: `pedalume-ride-${result.localDate}.fit`, mimeType: 'application/vnd.ant.fit', bytes };
  }

  return useMutation({ mutationFn: async () => services.fileSharing.shareFile(await downloadFile()) });
}
