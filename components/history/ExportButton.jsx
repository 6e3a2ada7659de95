import { useResultExport } from '../../hooks/useResultExport';
import { IconButton } from '../IconButton';
import { useErrorToast } from '../useErrorToast';

/** Shares `result` as a FIT file or, without one, the whole history as CSV. */
export function ExportButton({ result }) {
  const showError = useErrorToast();
  const { mutate, isPending } = useResultExport(result);
  return (
    <IconButton
      icon="share-outline"
      label={result ? 'Export ride as FIT' : 'Export history as CSV'}
      loading={isPending}
      onPress={() => mutate(undefined, { onError: showError })}
    />
  );
}
