import { findCityByName } from '../../src/modules/places/cities.ts';
import type { Venue, VenueKind } from './types.ts';

type VenueRow = [name: string, kind: VenueKind, district: string, street: string, lat: number, lng: number];

const VENUE_ROWS_BY_CITY: Record<string, VenueRow[]> = {
  İstanbul: [
    ['Zorlu PSM', 'hall', 'Beşiktaş', 'Levazım, Koru Sk. No:2', 41.0667, 29.0172],
    ['Babylon', 'club', 'Şişli', 'Bomontiada, Birahane Sk. No:1', 41.0583, 28.9808],
    ['Moda Sahnesi', 'stage', 'Kadıköy', 'Caferağa, General Asım Gündüz Cd. No:34', 40.987, 29.0288],
    ['Atatürk Kültür Merkezi', 'hall', 'Beyoğlu', 'Gümüşsuyu, Mete Cd. No:2', 41.0367, 28.9877],
    ['Cemal Reşit Rey Konser Salonu', 'hall', 'Şişli', 'Harbiye, Darülbedai Cd. No:6', 41.048, 28.9899],
    ['Caddebostan Kültür Merkezi', 'hall', 'Kadıköy', 'Haldun Taner Sk. No:11', 40.968, 29.0645],
    ['Bostancı Gösteri Merkezi', 'hall', 'Kadıköy', 'Mehmet Şevki Paşa Cd. No:24', 40.9583, 29.0985],
    ['Fişekhane', 'hall', 'Zeytinburnu', 'Kazlıçeşme, Kennedy Cd. No:52', 40.9841, 28.9063],
    ['Salon İKSV', 'club', 'Beyoğlu', 'Şişhane, Sadi Konuralp Cd. No:5', 41.0284, 28.9717],
    ['Blind İstanbul', 'club', 'Beyoğlu', 'Asmalı Mescit, Şehbender Sk. No:3', 41.03, 28.9742],
    ['Nardis Jazz Club', 'club', 'Beyoğlu', 'Bereketzade, Galata Kulesi Sk. No:8', 41.025, 28.9738],
    ['IF Performance Hall Beşiktaş', 'club', 'Beşiktaş', 'Sinanpaşa, Hasfırın Cd. No:26', 41.044, 29.0044],
    ['Jolly Joker Vadistanbul', 'club', 'Sarıyer', 'Ayazağa, Cendere Cd. No:109', 41.1075, 28.9872],
    ['Dorock XL', 'club', 'Kadıköy', 'Caferağa, Neşet Ömer Sk. No:3', 40.9896, 29.0226],
    ['Alan Kadıköy', 'stage', 'Kadıköy', 'Koşuyolu Mahallesi', 41.0054, 29.0377],
    ['Ses Tiyatrosu', 'stage', 'Beyoğlu', 'İstiklal Cd. No:62', 41.0346, 28.9788],
    ['Trump Sahne', 'stage', 'Şişli', 'Kuştepe, Mecidiyeköy Yolu Cd. No:12', 41.0676, 28.9925],
    ['Akatlar Kültür Merkezi', 'stage', 'Beşiktaş', 'Akat, Zeytinoğlu Cd. No:16', 41.0811, 29.0274],
    ['House of Performance', 'stage', 'Bakırköy', 'Zeytinlik Mahallesi', 40.9794, 28.8725],
    ['Bağlarbaşı Kültür Merkezi', 'stage', 'Üsküdar', 'Selami Ali, Gazi Cd. No:22', 41.0239, 29.0358],
    ['KüçükÇiftlik Park', 'grounds', 'Şişli', 'Harbiye, Kadırgalar Cd. No:4', 41.0436, 28.993],
    ['Müze Gazhane', 'grounds', 'Kadıköy', 'Hasanpaşa, Kurbağalıdere Cd. No:125', 40.9967, 29.0433],
    ['Volkswagen Arena', 'grounds', 'Sarıyer', 'Huzur, Maslak Ayazağa Cd. No:4', 41.1086, 29.0079],
  ],
  Ankara: [
    ['CSO Ada Ankara', 'hall', 'Altındağ', 'Talatpaşa Blv. No:38', 39.9334, 32.8506],
    ['MEB Şura Salonu', 'hall', 'Yenimahalle', 'Emniyet Mahallesi, Beşevler', 39.9354, 32.8286],
    ['Çankaya Sahne', 'stage', 'Çankaya', 'Ayrancı, Paris Cd. No:49', 39.902, 32.8575],
    ['Yılmaz Güney Sahnesi', 'stage', 'Çankaya', 'Maltepe, Şehit Gönenç Cd. No:16', 39.925, 32.8439],
    ['Jolly Joker Ankara', 'club', 'Çankaya', 'Kavaklıdere, Kızılırmak Cd. No:14', 39.9149, 32.8586],
    ['Congresium', 'grounds', 'Çankaya', 'Söğütözü Cd. No:1', 39.9114, 32.8035],
  ],
  İzmir: [
    ['Ahmed Adnan Saygun Sanat Merkezi', 'hall', 'Konak', 'Mithatpaşa Cd. No:1087', 38.3976, 27.0784],
    ['Hikmet Şimşek Sanat Merkezi', 'stage', 'Karşıyaka', 'Mavişehir Mahallesi', 38.4681, 27.09],
    ['İzmir Sanat', 'stage', 'Konak', 'Kültürpark, 26 Ağustos Kapısı', 38.4312, 27.1466],
    ['Tarihi Havagazı Fabrikası', 'grounds', 'Konak', 'Alsancak, Liman Cd. No:40', 38.4402, 27.1527],
  ],
  Bursa: [['Merinos AKKM', 'hall', 'Osmangazi', 'Merinos Parkı', 40.1989, 29.0521]],
  Antalya: [
    ['Türkan Şoray Kültür Merkezi', 'hall', 'Muratpaşa', 'Şirinyalı Mahallesi', 36.8691, 30.7249],
    ['Antalya Açıkhava', 'grounds', 'Muratpaşa', 'Meltem, Sakıp Sabancı Blv.', 36.8815, 30.6676],
  ],
  Eskişehir: [['Hasan Polatkan Kültür Merkezi', 'hall', 'Odunpazarı', 'Atatürk Blv.', 39.767, 30.5094]],
  Adana: [['Büyükşehir Tiyatro Salonu', 'hall', 'Seyhan', 'Reşatbey, Atatürk Cd.', 36.9934, 35.3255]],
  Kayseri: [['Kadir Has Kongre Merkezi', 'hall', 'Kocasinan', 'Erkilet Blv.', 38.7503, 35.4938]],
  Gaziantep: [['Şehitkamil Kongre Merkezi', 'hall', 'Şehitkamil', 'Sanayi Mahallesi', 37.0794, 37.3594]],
  Samsun: [['Ata Sahne', 'hall', 'Atakum', 'Mimar Sinan Mahallesi', 41.3277, 36.2755]],
  Trabzon: [['KTÜ Atatürk Kültür Merkezi', 'hall', 'Ortahisar', 'KTÜ Kanuni Kampüsü', 40.9982, 39.7713]],
  Diyarbakır: [['Sezai Karakoç Kültür Merkezi', 'hall', 'Yenişehir', 'Şehitlik Mahallesi', 37.9115, 40.224]],
};

export const VENUES: Venue[] = Object.entries(VENUE_ROWS_BY_CITY).flatMap(([cityName, rows], cityIndex) =>
  rows.map(([name, kind, district, street, lat, lng], index) => ({
    id: cityIndex * 30 + index + 1,
    name,
    kind,
    cityId: findCityByName(cityName)!.id,
    cityName,
    district,
    address: `${street}, ${district}/${cityName}`,
    lat,
    lng,
  })),
);

export const CITY_NAMES = Object.keys(VENUE_ROWS_BY_CITY);

export function getVenue(name: string): Venue {
  const venue = VENUES.find((candidate) => candidate.name === name);
  if (!venue) throw new Error(`name (${name}) is not a venue of the catalogue`);
  return venue;
}
