import { useNavigation } from '@react-navigation/native';
import type { Offer } from '../api/generated';

export function useOpenOffer(): (offer: Offer) => void {
  const navigation = useNavigation();
  return (offer) => navigation.navigate('TicketBrowser', { url: offer.url });
}
