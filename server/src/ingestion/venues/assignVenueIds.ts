import { randomUUID } from 'node:crypto';
import { normalizeText } from '../../text/normalizeText.ts';
import type { CityParser } from '../matching/cityParser.ts';
import { areVenueNamesSimilar, createVenueKey } from '../matching/venueNames.ts';

interface AliasGroup {
  storedId: string | undefined;
  aliases: string[];
}

/**
 * Maps each name to a venue id. Two names are one venue when they have the same words, or when sites use them
 * for one performance and every spelling of one resembles every spelling of the other. A stored alias stays.
 */
export function assignVenueIds(
  names: string[],
  namesPerPerformance: string[][],
  storedIdsByAlias: Map<string, string>,
  parser: CityParser,
): Map<string, string> {
  const aliasesByName = new Map(names.map((name) => [name, normalizeText(name)]));
  const groupsByAlias = new Map<string, AliasGroup>();
  const groupsByKey = new Map<string, AliasGroup>();
  for (const alias of new Set([...storedIdsByAlias.keys(), ...aliasesByName.values()])) {
    const storedId = storedIdsByAlias.get(alias);
    const parsedName = parser.parseVenueName(alias);
    const keys = [createVenueKey(parsedName), parsedName.words.join('')];
    const lookupKeys = storedId ? [storedId] : keys;
    const group = lookupKeys.map((key) => groupsByKey.get(key)).find(Boolean) ?? { storedId, aliases: [] };
    group.aliases.push(alias);
    groupsByAlias.set(alias, group);
    for (const key of [...lookupKeys, ...keys]) groupsByKey.set(key, group);
  }

  const areSimilar = (first: string, second: string): boolean =>
    areVenueNamesSimilar(parser.parseVenueName(first), parser.parseVenueName(second));
  const getGroup = (name: string): AliasGroup => groupsByAlias.get(aliasesByName.get(name)!)!;
  for (const performanceNames of namesPerPerformance) {
    for (const name of performanceNames.slice(1)) {
      const [target, source] = [getGroup(performanceNames[0]!), getGroup(name)];
      if (target === source || (target.storedId && source.storedId)) continue;
      if (!target.aliases.every((first) => source.aliases.every((second) => areSimilar(first, second))))
        continue;
      target.storedId ??= source.storedId;
      target.aliases.push(...source.aliases);
      for (const alias of source.aliases) groupsByAlias.set(alias, target);
    }
  }
  return new Map(names.map((name) => [name, (getGroup(name).storedId ??= randomUUID())]));
}
