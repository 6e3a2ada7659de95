import { getErrorMessage } from '../../api/errors';
import { useResultExclusion } from '../../hooks/useResult';
import { ListGroup } from '../ListRow';
import { useToast } from '../Toast';
import { ToggleRow } from '../ToggleRow';

export function ExclusionToggle({ result }) {
  const { showToast } = useToast();
  const { mutate, isPending, variables: pendingValue } = useResultExclusion(result.id);
  const showError = (error) => showToast({ tone: 'danger', message: getErrorMessage(error) });
  return (
    <ListGroup>
      <ToggleRow
        title="Exclude from personal bests"
        subtitle="For a faulty bike. The ride stays in your history and totals."
        value={isPending ? pendingValue : result.isExcludedFromBests}
        disabled={isPending}
        onValueChange={(isExcluded) => mutate(isExcluded, { onError: showError })}
      />
    </ListGroup>
  );
}
