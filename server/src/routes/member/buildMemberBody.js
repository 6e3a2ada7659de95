import { serializeMember } from '../../serializers/member.js';

/** Loads the home studio and returns the contract's Member. */
export async function buildMemberBody(member, { publicUrl }) {
  const homeStudio = member.homeStudioId && (await member.getHomeStudio());
  return serializeMember(member, { homeStudio, publicUrl });
}
