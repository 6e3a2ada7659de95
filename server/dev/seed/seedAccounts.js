import { subDays } from 'date-fns';
import { Credential, Instructor, Member, PrivacySettings, Session, Studio } from '../../src/models/index.js';
import { hashPassword } from '../../src/services/accounts/passwords.js';
import { hashToken } from '../../src/utils/tokens.js';
import { ALL_MEMBERS, NEW_MEMBER, TEST_PASSWORD } from './people.js';
import { HISTORY_DAY_COUNT } from './seedHistory.js';
import { getInstructorId, INSTRUCTOR_NAMES, MAIN_STUDIO, STUDIOS } from './studios.js';

async function seedStudios(transaction) {
  for (const studio of STUDIOS) {
    await Studio.create({ ...studio, apiKeyHash: hashToken(studio.apiKey) }, { transaction });
    const instructors = INSTRUCTOR_NAMES.map((name) => ({
      id: getInstructorId(studio, name),
      studioId: studio.id,
      name,
    }));
    await Instructor.bulkCreate(instructors, { transaction });
  }
}

async function seedMembers(transaction) {
  const passwordHash = await hashPassword(TEST_PASSWORD);
  for (const member of ALL_MEMBERS) {
    const credential = await Credential.create({ passwordHash }, { transaction });
    const membership = member !== NEW_MEMBER && {
      homeStudioId: MAIN_STUDIO.id,
      createdAt: subDays(new Date(), HISTORY_DAY_COUNT),
    };
    await Member.create({ ...member, ...membership, authUid: credential.id }, { transaction });
    await PrivacySettings.create({ memberId: member.id, ...member.privacy }, { transaction });
    await Session.create({ memberId: member.id, tokenHash: hashToken(member.token) }, { transaction });
  }
}

export async function seedAccounts(transaction) {
  await seedStudios(transaction);
  await seedMembers(transaction);
}
