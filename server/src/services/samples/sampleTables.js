/** The tables that are keyed by class_id and member_id without a foreign key, so that no deletion cascades to them. */
export const SAMPLE_TABLES = ['live_samples', 'strap_samples', 'live_rides'];
