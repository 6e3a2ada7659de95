import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { parse } from 'yaml';
import { z } from 'zod';

export const CONTRACT_PATH = fileURLToPath(new URL('../../openapi.yaml', import.meta.url));

export const contract = parse(readFileSync(CONTRACT_PATH, 'utf8'));

export const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

const timestampSchema = z.iso.datetime({ offset: true }).regex(/^(19|2\d)\d\d-/);

/** Stricter than Ajv's formats, which accept values that PostgreSQL or Date reject: "urn:uuid:", year 0, second 60. */
export const contractFormats = {
  uuid: { type: 'string', validate: (value) => UUID_PATTERN.test(value) },
  'date-time': { type: 'string', validate: (value) => timestampSchema.safeParse(value).success },
};
