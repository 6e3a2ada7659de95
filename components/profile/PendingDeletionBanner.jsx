import { useStudioTime } from '../../hooks/useStudioTime';
import { Banner } from '../Banner';

export function PendingDeletionBanner({ member }) {
  const { formatInstant } = useStudioTime();
  const requestDate = formatInstant(member.deletionRequestedAt, 'd MMMM');
  return (
    <Banner
      tone="warning"
      icon="hourglass-outline"
      title="Deletion requested"
      message={`Pending with ${member.homeStudio.name} since ${requestDate}. Your account works until they complete it.`}
    />
  );
}
