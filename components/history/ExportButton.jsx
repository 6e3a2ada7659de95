import { getErrorMessage } from '../../api/errors';
import { useResultExport } from '../../hooks/useResultExport';
import { IconButton } from '../IconButton';
import { useToast } from '../Toast';

/** Shares `result` as a FIT file or, without one, the whole history as CSV. */
export function ExportButton({ result }) {
  const { showToast } = useToast();
  const { mutate, isPending } = useResultExport(result);
  const showError = (error) => showToast({ tone: 'danger', message: getErrorMessage(error) });
  return (
    <IconButton
      icon="share-outline"
      label={result ? 'Export ride as FIT' : 'Export history as CSV'}
      loading={isPending}
      onPress={() => mutate(undefined, { onError: showError })}
    />
  );
}
