import { changePassword, login, register, requestPasswordReset } from '../api/account';
import { useDependencies } from '../context/DependenciesContext';
import { useStartSession } from './useSession';

/** Returns the actions that take a password or an email. They bypass react-query, which retains its arguments. */
export function useAuthentication() {
  const { apiClient } = useDependencies();
  const startSession = useStartSession();
  return {
    signIn: async (credentials) => startSession(await login(apiClient, credentials)),
    createAccount: async (account) => startSession(await register(apiClient, account)),
    requestPasswordReset: (email) => requestPasswordReset(apiClient, email),
    changePassword: (passwords) => changePassword(apiClient, passwords),
  };
}
