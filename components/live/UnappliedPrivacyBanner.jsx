import { getErrorMessage } from '../../api/errors';
import { Banner } from '../Banner';

/** Without an `error` to explain, the banner is one line. */
export function UnappliedPrivacyBanner({ error, onRetry }) {
  return (
    <Banner
      tone="danger"
      icon="alert-circle"
      title="Privacy change not applied"
      message={error && getErrorMessage(error)}
      isSingleLine={!error}
      actionLabel="Retry"
      onAction={onRetry}
    />
  );
}
