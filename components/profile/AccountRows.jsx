import { useNavigation } from '@react-navigation/native';

import { useDataExport } from '../../hooks/useDataExport';
import { useWithdrawDeletion } from '../../hooks/useDeletion';
import { useSignOut } from '../../hooks/useSession';
import { useSheet } from '../../hooks/useSheet';
import { ConfirmSheet } from '../ConfirmSheet';
import { ListGroup, ListRow } from '../ListRow';
import { useToast } from '../Toast';
import { useErrorToast } from '../useErrorToast';
import { DeletionSheet } from './DeletionSheet';
import { RowSpinner } from './RowSpinner';

/** A row that runs `mutation`, with a spinner while it is pending and a toast when it fails. */
function MutationRow({ mutation, onSuccess, ...rowProps }) {
  const showErrorToast = useErrorToast();
  return (
    <ListRow
      {...rowProps}
      trailing={mutation.isPending ? <RowSpinner /> : undefined}
      disabled={mutation.isPending}
      onPress={() => mutation.mutateAsync().then(onSuccess, showErrorToast)}
    />
  );
}

export function AccountRows({ member }) {
  const navigation = useNavigation();
  const { showToast } = useToast();
  const signOut = useSignOut();
  const dataExport = useDataExport();
  const withdrawal = useWithdrawDeletion();
  const signOutSheet = useSheet();
  const deletionSheet = useSheet();

  return (
    <ListGroup>
      <ListRow
        title="Change password"
        icon="key-outline"
        onPress={() => navigation.navigate('ChangePassword')}
      />
      <MutationRow title="Export my data" icon="download-outline" mutation={dataExport} />
      <ListRow title="Sign out" icon="log-out-outline" showChevron={false} onPress={signOutSheet.open} />
      {member.deletionRequestedAt ? (
        <MutationRow
          title="Withdraw deletion request"
          subtitle="Your request is pending."
          icon="arrow-undo-outline"
          showChevron={false}
          mutation={withdrawal}
          onSuccess={() => showToast({ message: 'Request withdrawn. Your data stays.' })}
        />
      ) : (
        <ListRow
          title="Request Data Deletion"
          icon="trash-outline"
          isDestructive
          showChevron={false}
          onPress={deletionSheet.open}
        />
      )}
      <ConfirmSheet
        {...signOutSheet.props}
        title="Sign out?"
        message={`Your bookings and rides stay with ${member.email}.`}
        confirmLabel="Sign out"
        onConfirm={() => signOutSheet.close(signOut)}
      />
      <DeletionSheet {...deletionSheet.props} />
    </ListGroup>
  );
}
