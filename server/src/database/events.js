import { selectRows } from './connection.js';

export const EVENT_CHANNEL = 'pedalume_events';

function publishEvent(event, transaction) {
  return selectRows(
    'SELECT pg_notify($channel, $payload)',
    { channel: EVENT_CHANNEL, payload: JSON.stringify(event) },
    { transaction },
  );
}

// Each event reaches every server process when `transaction` commits.

/** The class's state or its set of checked-in riders changed. */
export function publishClassChanged(classId, transaction) {
  return publishEvent({ type: 'classChanged', classId }, transaction);
}

/** The member's name, photo or privacy settings changed. */
export function publishMemberChanged(memberId, transaction) {
  return publishEvent({ type: 'memberChanged', memberId }, transaction);
}

/** One or more of the member's sessions were deleted. */
export function publishSessionsEnded(memberId, transaction) {
  return publishEvent({ type: 'sessionsEnded', memberId }, transaction);
}

/** Returns the SQL call that publishes new studio samples, given SQL expressions for the event's two fields. */
export function formatSamplesStoredCall({ classId, rideTuples }) {
  return `pg_notify('${EVENT_CHANNEL}',
    json_build_object('type', 'samplesStored', 'classId', ${classId}, 'rideTuples', ${rideTuples})::text)`;
}
