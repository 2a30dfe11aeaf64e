import { signInTestMember } from '../test/accountFactories';
import { addRecentSearch, clearRecentSearches, useRecentSearchesStore } from './recentSearches';
import { endSession } from './session';

beforeEach(clearRecentSearches);

it('moves a repeated search to the front, whatever its spelling', () => {
  ['isik', 'lodos', 'IŞIK'].forEach(addRecentSearch);
  expect(useRecentSearchesStore.getState().queries).toEqual(['IŞIK', 'lodos']);
});

it('keeps the latest eight', () => {
  [...'123456789'].forEach(addRecentSearch);
  expect(useRecentSearchesStore.getState().queries).toEqual([...'98765432']);
});

it('is cleared on sign-out', () => {
  signInTestMember();
  addRecentSearch('lodos');
  endSession({ hasExpired: false });
  expect(useRecentSearchesStore.getState().queries).toEqual([]);
});
