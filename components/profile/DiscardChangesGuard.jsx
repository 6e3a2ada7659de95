import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { useSheet } from '../../hooks/useSheet';
import { ConfirmSheet } from '../ConfirmSheet';

/** While `hasChanges`, asks before the screen is left by the back button, Android's back or the iOS swipe. */
export function DiscardChangesGuard({ hasChanges, message }) {
  const navigation = useNavigation();
  const sheet = useSheet();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasChanges, ({ data }) => {
    setBlockedAction(data.action);
    sheet.open();
  });

  return (
    <ConfirmSheet
      {...sheet.props}
      title="Discard changes?"
      message={message}
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={() => sheet.close(() => navigation.dispatch(blockedAction))}
    />
  );
}
