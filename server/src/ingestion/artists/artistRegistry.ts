import { randomUUID } from 'node:crypto';
import type { Executor } from '../../db/client.ts';
import { artists } from '../../db/schema/artists.ts';
import { normalizeText } from '../../text/normalizeText.ts';
import { findBest, memoizeFunction } from '../collections.ts';
import { rankSpelling } from '../content/spelling.ts';
import { splitWords } from '../matching/words.ts';
import { upsertRows } from '../storage/bulkSql.ts';

export type Artist = Omit<typeof artists.$inferSelect, 'followerCount'>;

export interface ArtistRegistry {
  /** The distinct artists that `names` spell. One without an image takes `imageUrl`. */
  registerArtists(names: string[], imageUrl: string | undefined): Artist[];
  /** Writes the artists that were added or changed since the last call. */
  saveArtists(): Promise<void>;
}

const CONJUNCTIONS = ['ve', 'and'];

/** Equal for `Mor ve Ötesi` and `MOR & ÖTESİ`, and for `Ati 242` and `Ati242`. */
function createArtistKey(name: string): string {
  return splitWords(name)
    .filter((word) => !CONJUNCTIONS.includes(word))
    .join('');
}

export async function loadArtistRegistry(executor: Executor): Promise<ArtistRegistry> {
  const { id, name, searchText, imageUrl } = artists;
  const storedArtists = await executor.select({ id, name, searchText, imageUrl }).from(artists);
  const artistsByKey = new Map(storedArtists.map((artist) => [createArtistKey(artist.name), artist]));
  const getArtistKey = memoizeFunction(createArtistKey);
  const changedArtists = new Set<Artist>();
  /** Artists whose image is a line-up's poster from this run, which their own poster replaces. */
  const artistsWithSharedImage = new Set<Artist>();

  function registerName(name: string): Artist[] {
    const key = getArtistKey(name);
    if (!key) return [];
    const artist = artistsByKey.get(key) ?? { id: randomUUID(), name: '', searchText: '', imageUrl: null };
    artistsByKey.set(key, artist);
    if (artist.name !== name && (!artist.name || findBest([artist.name, name], rankSpelling) === name)) {
      changedArtists.add(Object.assign(artist, { name, searchText: normalizeText(name) }));
    }
    return [artist];
  }

  return {
    registerArtists(names, imageUrl) {
      const eventArtists = [...new Set(names.flatMap(registerName))];
      const isSolo = eventArtists.length === 1;
      for (const artist of eventArtists) {
        if (!imageUrl || (artist.imageUrl && !(isSolo && artistsWithSharedImage.delete(artist)))) continue;
        changedArtists.add(Object.assign(artist, { imageUrl }));
        if (!isSolo) artistsWithSharedImage.add(artist);
      }
      return eventArtists;
    },
    async saveArtists() {
      await upsertRows(executor, artists, [artists.id], [...changedArtists]);
      changedArtists.clear();
    },
  };
}
