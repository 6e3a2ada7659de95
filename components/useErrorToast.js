import { getErrorMessage } from '../api/errors';
import { useDependencies } from '../context/DependenciesContext';
import { useToast } from './Toast';

/** Returns the function that shows a failed action's error as a toast. */
export function useErrorToast() {
  const { haptics } = useDependencies().services;
  const { showToast } = useToast();
  return (error) => {
    haptics.signalFailure();
    showToast({ message: getErrorMessage(error), tone: 'danger' });
  };
}
