import { Studio } from '../../models/index.js';
import { UUID_PATTERN } from '../../utils/contract.js';
import { generateToken, hashToken } from '../../utils/tokens.js';
import { generateJoinCode } from './createStudio.js';

/** Replaces the chosen secrets, whose old values stop working at once. Returns the studio's id and the new values. */
export async function rotateStudioSecrets(studioId, { shouldRotateApiKey, shouldRotateJoinCode }) {
  const studio = UUID_PATTERN.test(studioId) && (await Studio.findByPk(studioId));
  if (!studio) throw new Error(`No studio has the id "${studioId}"`);
  const secrets = {};
  if (shouldRotateJoinCode) {
    secrets.joinCode = generateJoinCode();
    studio.joinCode = secrets.joinCode;
  }
  if (shouldRotateApiKey) {
    secrets.apiKey = generateToken();
    studio.apiKeyHash = hashToken(secrets.apiKey);
  }
  await studio.save();
  return { id: studio.id, ...secrets };
}
