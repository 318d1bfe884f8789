import { randomUUID } from 'node:crypto';
import { hobbyKey } from '@audio-dating/contracts/hobbies';
import { GENDERS } from '@audio-dating/contracts/profile';
import { birthDateFor } from '../../headless/HeadlessAccount.ts';
import { discoverKeysOf } from '../../models/discoverKeys.ts';
import { Message } from '../../models/Message.ts';
import { Match } from '../../models/Match.ts';
import { Profile, type ProfileRecord } from '../../models/Profile.ts';
import { User } from '../../models/User.ts';

const keys = new Map<string, string>();
const keyOf = (hobby: string) => keys.get(hobby) ?? keys.set(hobby, hobbyKey(hobby)).get(hobby)!;

/** Stores listed members in bulk, where making each through the API would take too long. They have no files. */
export async function seedMembers(people: Partial<ProfileRecord>[]) {
  const birthDate = birthDateFor(30);
  const profiles = people.map((person) => {
    const profile = {
      _id: randomUUID() as string,
      firstName: 'Sam',
      gender: 'man' as const,
      seeking: [...GENDERS],
      birthDate,
      ageMin: 18,
      ageMax: 99,
      cityId: '2643743',
      city: 'London',
      photoKeys: [randomUUID()],
      photoPreview: null,
      voiceIntroKey: randomUUID(),
      voiceIntroSec: 6,
      whatMatters: '',
      hobbies: [],
      hobbyKeys: (person.hobbies ?? []).map(keyOf),
      prompts: [],
      songs: [],
      shows: [],
      scamWarning: false,
      demo: false,
      listed: true,
      updatedAt: new Date(),
      ...person,
    };
    return { ...profile, discoverKeys: discoverKeysOf(profile) };
  });
  const users = profiles.map(({ _id, birthDate }) => ({
    _id,
    authId: `${_id}@example.test`,
    birthDate,
    ageRefused: false,
    status: 'active',
    notice: null,
    verified: true,
    demo: false,
    createdAt: new Date(),
  }));
  await Promise.all([
    Profile.collection.insertMany(profiles as never[]),
    User.collection.insertMany(users as never[]),
  ]);
  return profiles;
}

/** Fills an empty thread with texts that read "Message 1", "Message 2" and so on, from each side in turn. */
export async function seedThread(matchId: string, count: number) {
  const match = await Match.findByIdAndUpdate(matchId, {
    firstVoiceSent: true,
    receivedA: count,
    receivedB: count,
  })
    .orFail()
    .lean();
  const messages = Array.from({ length: count }, (_, at) => ({
    _id: randomUUID(),
    matchId,
    seq: at + 1,
    senderId: at % 2 ? match.userA : match.userB,
    clientId: randomUUID(),
    type: 'text',
    text: `Message ${at + 1}${'. And a few more words'.repeat(at % 4)}`,
    audioKey: null,
    durationSec: null,
    waveform: [],
    sentAt: new Date(Date.now() - (count - at) * 60_000),
  }));
  await Message.insertMany(messages, { lean: true });
}
