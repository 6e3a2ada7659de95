import { getErrorMessage, NetworkError } from '../../api/errors';
import { Banner } from '../Banner';

function describeError(error) {
  const title = getErrorMessage(error);
  if (!(error instanceof NetworkError)) return { tone: 'danger', icon: 'alert-circle', title };
  const message = error.code === 'offline' ? "Try again when you're back online." : undefined;
  return { tone: 'warning', icon: 'cloud-offline', title, message };
}

/** Shows and announces a form's `error` that belongs to no field. Renders nothing without one. */
export function SubmitError({ error }) {
  return error ? <Banner isAnnounced {...describeError(error)} /> : null;
}
