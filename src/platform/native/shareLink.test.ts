import { Platform, Share } from 'react-native';
import { shareLink } from './shareLink';

it('passes the link in the field that the platform reads', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await shareLink('Gece Vapuru', 'https://fuaye.example/e/1');
  expect(share).toHaveBeenCalledWith(
    Platform.select({
      ios: { message: 'Gece Vapuru', url: 'https://fuaye.example/e/1' },
      android: { message: 'Gece Vapuru\nhttps://fuaye.example/e/1' },
    }),
  );
});
