import { useCallback } from 'react';

import { getErrorMessage } from '../../api/errors';
import { useToast } from '../Toast';

/** Returns the function that shows a failed request's message; a refusal's reason is shown verbatim. */
export function useErrorToast() {
  const { showToast } = useToast();
  return useCallback((error) => showToast({ message: getErrorMessage(error), tone: 'danger' }), [showToast]);
}
