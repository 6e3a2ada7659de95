import { Ajv2020 } from 'ajv/dist/2020.js';
import { contract, contractFormats } from '../utils/contract.js';

const ajv = new Ajv2020({ formats: contractFormats, keywords: ['components'], allowUnionTypes: true });
ajv.addSchema({ components: contract.components }, 'openapi');

/** Returns Ajv's validation function for a schema of openapi.yaml. */
export function getSchemaValidator(schemaName) {
  return ajv.getSchema(`openapi#/components/schemas/${schemaName}`);
}

const validateClientMessage = getSchemaValidator('ClientMessage');

/** Returns the ClientMessage in `text`, or null if it holds anything else. */
export function parseClientMessage(text) {
  try {
    const message = JSON.parse(text);
    return validateClientMessage(message) ? message : null;
  } catch {
    return null;
  }
}
