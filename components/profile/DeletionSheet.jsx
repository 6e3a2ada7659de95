import { getErrorMessage } from '../../api/errors';
import { useDependencies } from '../../context/DependenciesContext';
import { useRequestDeletion } from '../../hooks/useDeletion';
import { useMember } from '../../hooks/useMember';
import { ConfirmSheet } from '../ConfirmSheet';
import { ListGroup, ListRow } from '../ListRow';
import { useToast } from '../Toast';

const IMMEDIATE_DELETION_TEXTS = {
  title: 'Delete your account?',
  message: "Your account and everything in it is erased right away. This can't be undone.",
  confirmLabel: 'Delete account',
};

function getRequestTexts(homeStudio) {
  return {
    title: 'Delete your data?',
    message: `${homeStudio.name} completes your request. After that it can't be undone.`,
    confirmLabel: 'Request deletion',
  };
}

function DeletionConsequences() {
  return (
    <ListGroup>
      <ListRow
        icon="trash-outline"
        title="Everything is erased"
        subtitle="Account, rides and milestones, at every studio."
      />
      <ListRow
        icon="calendar-outline"
        title="Bookings are released"
        subtitle="Your spots go to the waitlist."
      />
      <ListRow
        icon="arrow-undo-outline"
        title="You can change your mind"
        subtitle="Ride as usual, or withdraw, until then."
      />
    </ListGroup>
  );
}

/** Confirms and sends a deletion request, which is immediate for a member without a home studio. */
export function DeletionSheet({ onClose, onHidden, ...sheetProps }) {
  const { haptics } = useDependencies().services;
  const { homeStudio } = useMember();
  const { showToast } = useToast();
  const deletion = useRequestDeletion();

  async function confirmDeletion() {
    try {
      const member = await deletion.mutateAsync();
      haptics.signalConfirmation();
      onClose();
      showToast({ message: member.homeStudioId ? 'Deletion requested' : 'Account deleted' });
    } catch {
      haptics.signalFailure();
    }
  }

  function handleHidden() {
    if (deletion.isError) deletion.reset();
    onHidden();
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      {...(homeStudio ? getRequestTexts(homeStudio) : IMMEDIATE_DELETION_TEXTS)}
      cancelLabel="Keep my account"
      isDestructive
      loading={deletion.isPending}
      error={deletion.error && getErrorMessage(deletion.error)}
      onConfirm={confirmDeletion}
      onClose={onClose}
      onHidden={handleHidden}
    >
      {homeStudio ? <DeletionConsequences /> : null}
    </ConfirmSheet>
  );
}
