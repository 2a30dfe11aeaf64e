import type { Executor } from '../../db/client.ts';
import { normalizeText } from '../../text/normalizeText.ts';
import {
  selectModerators,
  selectNamedUsers,
  updateModeratorFlag,
  type UserLine,
} from './moderatorRepository.ts';

const USAGE = `Usage: npm run moderator -- <command>
  list            list the moderators
  find <name>     list the users whose display name contains <name>
  grant <id>      set the moderator flag; <id> is a user id or a Google account id
  revoke <id>     clear the moderator flag`;

/** Returns the text to print. Only ids change the flag, because anyone can take a display name. */
export async function runModeratorCommand(
  executor: Executor,
  [command, ...words]: string[],
): Promise<string> {
  const argument = words.join(' ').trim();
  if (command === 'list') return formatUsers(await selectModerators(executor));
  if (command === 'find' && argument) return formatUsers(await findUsers(executor, argument));
  if ((command === 'grant' || command === 'revoke') && argument)
    return setModeratorFlag(executor, argument, command === 'grant');
  throw new Error(USAGE);
}

/** Compares in memory, because display names have no normalised column. */
async function findUsers(executor: Executor, name: string): Promise<UserLine[]> {
  const rows = await selectNamedUsers(executor);
  return rows.filter(({ displayName }) => normalizeText(displayName ?? '').includes(normalizeText(name)));
}

async function setModeratorFlag(executor: Executor, id: string, isModerator: boolean): Promise<string> {
  const user = await updateModeratorFlag(executor, id, isModerator);
  if (!user) throw new Error(`No user has the id "${id}". Look it up with: npm run moderator -- find <name>`);
  return `${isModerator ? 'Granted' : 'Revoked'}: ${formatUsers([user])}`;
}

function formatUsers(rows: UserLine[]): string {
  const lines = rows.map(
    ({ id, displayName, createdAt }) =>
      `${id}  ${displayName ?? '(no name)'}  created ${createdAt.toISOString()}`,
  );
  return lines.join('\n') || 'No users.';
}
