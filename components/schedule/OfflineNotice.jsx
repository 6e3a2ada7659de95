import { OFFLINE_MESSAGE } from '../../api/errors';
import { Banner } from '../Banner';

/** Says why the actions near it are disabled. */
export function OfflineNotice({ message }) {
  return <Banner tone="warning" icon="cloud-offline" title={OFFLINE_MESSAGE} message={message} />;
}
