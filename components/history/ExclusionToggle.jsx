import { useResultExclusion } from '../../hooks/useResult';
import { ListGroup } from '../ListRow';
import { ToggleRow } from '../ToggleRow';
import { useErrorToast } from '../useErrorToast';

export function ExclusionToggle({ result }) {
  const showError = useErrorToast();
  const { mutate, isPending, variables: pendingValue } = useResultExclusion(result.id);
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
