import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useSheet } from '../../hooks/useSheet';
import { ConfirmSheet } from '../ConfirmSheet';

/**
 * While `hasChanges`, asks before the screen is left by the back button, Android's back or the iOS swipe.
 * Once `isSaved` is true it leaves the screen without asking.
 */
export function DiscardChangesGuard({ hasChanges, isSaved = false, message }) {
  const navigation = useNavigation();
  const sheet = useSheet();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasChanges && !isSaved, ({ data }) => {
    setBlockedAction(data.action);
    sheet.open();
  });

  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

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
