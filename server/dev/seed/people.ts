import { inArray } from 'drizzle-orm';
import type { AppContext } from '../../src/context.ts';
import { users } from '../../src/db/schema/users.ts';
import { DEV_ACCOUNTS } from './accounts.ts';

const DISPLAY_NAMES = {
  selin: 'Selin Aydın',
  kerem: 'Kerem Yıldız',
  zeynep: 'Zeynep Koç',
  baris: 'Barış Özkan',
  elif: 'Elif Şahin',
  can: 'Can Erdem',
  irem: 'İrem Güneş',
  onur: 'Onur Çelik',
  defne: 'Defne Aksoy',
  burak: 'Burak Tunç',
  melis: 'Melis Karaca',
  emre: 'Emre Doğan',
  asli: 'Aslı Polat',
  tolga: 'Tolga Uçar',
  gizem: 'Gizem Arslan',
  umut: 'Umut Kaplan',
  nazli: 'Nazlı Öztürk',
  cagri: 'Çağrı Demir',
};

export type PersonKey = keyof typeof DISPLAY_NAMES | keyof typeof DEV_ACCOUNTS;
export type UserIds = Record<PersonKey, string>;

/** Creates the missing sample members. The result also has the ids of the dev logins. */
export async function seedPeople({ database, clock }: AppContext): Promise<UserIds> {
  const now = clock.getNow();
  await database
    .insert(users)
    .values(
      Object.entries(DISPLAY_NAMES).map(([key, displayName]) => ({
        googleSub: `dev-${key}`,
        displayName,
        termsAcceptedAt: now,
        createdAt: now,
      })),
    )
    .onConflictDoNothing();

  const googleSubs = Object.keys({ ...DISPLAY_NAMES, ...DEV_ACCOUNTS }).map((key) => `dev-${key}`);
  const rows = await database.select().from(users).where(inArray(users.googleSub, googleSubs));
  return Object.fromEntries(rows.map(({ googleSub, id }) => [googleSub.replace('dev-', ''), id])) as UserIds;
}
