import type { TranslatedDocument } from '../legalDocument.ts';

export const privacy: TranslatedDocument = {
  tr: {
    title: 'Gizlilik Bildirimi',
    summary:
      'Fuaye yalnızca çalışması için gereken verileri saklar. Reklam göstermez, verilerini satmaz. Veri sorumlusu, bu sayfanın sonunda adı geçen işletmecidir.',
    sections: [
      {
        heading: 'Sakladıklarımız',
        blocks: [
          'Hesabın yoksa dil, ilgi alanı ve şehir seçimlerin telefonunda saklanır. Hesabın varsa sunucumuzda şunlar tutulur:',
          [
            'Google hesabının kimlik numarası. E-posta adresini, Google’daki adını ve fotoğrafını saklamayız.',
            'Görünen adın, profil fotoğrafın, dilin, şehrin, ilgi alanların ve bildirim ayarların; hesabı açtığın ve koşulları kabul ettiğin zaman.',
            'Oturumların ve her birinin bildirim anahtarı.',
            'Favorilerin, fiyat alarmların, takip ettiğin sanatçılar ve bildirimlerin.',
            'Düzenlediğin ve katıldığın buluşmalar, mesajların, önerdiğin buluşma noktaları, sohbetleri nereye kadar okuduğun ve sessize aldığın sohbetler.',
            'Yüklediğin fotoğraflar. Konum dahil tüm EXIF verileri silinir.',
            'Engellediğin kişiler, yaptığın ve hakkında yapılan şikâyetler, moderatör kararları.',
          ],
        ],
      },
      {
        heading: 'Amaç ve hukuki sebep',
        blocks: [
          'Bu veriler uygulama üzerinden toplanır; hizmeti sunmak (sözleşmenin ifası) ve kötüye kullanımı önlemek (meşru menfaat) için işlenir.',
        ],
      },
      {
        heading: 'Konum ve kayıtlar',
        blocks: [
          'İzin verirsen konumun, yakındaki etkinlikleri sıralamak için sunucuya gönderilir ama saklanmaz. Sunucu kayıtlarında oturum anahtarı, mesaj metni ve konum bulunmaz. İstek sayısını sınırlamak için IP adresin ya da hesap numaran en fazla iki saat tutulur.',
        ],
      },
      {
        heading: 'Kim neyi görür',
        blocks: [
          [
            'Düzenlediğin buluşmalar, adın ve profil fotoğrafınla birlikte herkese açıktır.',
            'Katıldığın buluşmalarda adını ve fotoğrafını yalnızca üyeler görür.',
            'Mesajlarını o buluşmanın katılımcıları görür. Moderatörler, şikâyet edilen mesajı ve çevresindekileri; şikâyet edilen sensen, şikâyet edenlerle ortak sohbetlerindeki son beş mesajını da görür. Mesajlar uçtan uca şifreli değildir.',
            'Yaptığın şikâyeti, adın ve notunla birlikte yalnızca moderatörler görür. Engellediğin kişiye bildirim gitmez.',
          ],
        ],
      },
      {
        heading: 'Diğer hizmetler',
        blocks: [
          'Şu hizmetler IP adresini görür ve verileri yurt dışında işleyebilir:',
          [
            'Google: giriş yaparken.',
            'Mapbox: haritada baktığın bölge için.',
            'Bugsnag: cihaz modelini, uygulama sürümünü ve hatayı içeren çökme raporları için.',
            'Bilet siteleri: afişleri yüklenirken ve sayfalarını açtığında.',
          ],
        ],
      },
      {
        heading: 'Saklama süresi',
        blocks: [
          'Verilerin, hesabını silene kadar saklanır. Oturumlar 90 gün sonra, bildirimler son hareketten 90 gün sonra silinir; kullanılmayan fotoğraflar ve yarım bırakılan kayıtlar iki gün içinde silinir. Hesabı silince nelerin kaldığı “Hesabını Silme” sayfasında yazar.',
          'Askıya alınmış bir hesap silinirse, aynı Google hesabıyla yeniden kaydolunmasını önlemek için Google kimlik numarasının gizli anahtarla üretilmiş özetini (hash) süresiz saklarız.',
        ],
      },
      {
        heading: 'Hakların',
        blocks: [
          '6698 sayılı KVKK’nın 11. maddesi uyarınca verilerin hakkında bilgi, düzeltme ve silme talep edebilir, işlenmesine itiraz edebilirsin. Bunun için aşağıdaki adrese yaz.',
        ],
      },
    ],
  },
  en: {
    title: 'Privacy Notice',
    summary:
      'Fuaye stores only the data it needs to work. It shows no ads and does not sell your data. The data controller is the operator named at the end of this page.',
    sections: [
      {
        heading: 'What we store',
        blocks: [
          'Without an account, your language, interests and city are stored on your phone. With an account, our server holds:',
          [
            'The id of your Google account. We do not store your email address or your Google name and photo.',
            'Your display name, profile photo, language, city, interests and notification settings, and when you signed up and accepted the terms.',
            'Your sessions, each with its push token.',
            'Your favourites, price alerts, followed artists and notifications.',
            'The meetups you host and join, your messages, the meeting points you suggest, how far you have read each chat and which chats you muted.',
            'The photos you upload. All EXIF data, including location, is removed.',
            'The people you block, reports by and about you, and moderators’ decisions.',
          ],
        ],
      },
      {
        heading: 'Purpose and legal basis',
        blocks: [
          'This data is collected through the app and processed to provide the service (performance of a contract) and to prevent abuse (legitimate interest).',
        ],
      },
      {
        heading: 'Location and logs',
        blocks: [
          'If you allow it, your location is sent to the server to sort nearby events, but it is not stored. Server logs hold no session token, message text or location. To limit request rates, your IP address or account id is kept for up to two hours.',
        ],
      },
      {
        heading: 'Who sees what',
        blocks: [
          [
            'Meetups that you host are public, with your name and profile photo.',
            'In meetups that you join, only members see your name and photo.',
            'Your messages are seen by that meetup’s attendees. Moderators also see a reported message and those around it and, if you are reported, your last five messages in chats that you share with the reporters. Messages are not end-to-end encrypted.',
            'Only moderators see a report that you make, with your name and note. People you block are not notified.',
          ],
        ],
      },
      {
        heading: 'Other services',
        blocks: [
          'These services see your IP address and may process data outside Türkiye:',
          [
            'Google, when you sign in.',
            'Mapbox, for the area that you view on the map.',
            'Bugsnag, for crash reports with the device model, app version and error.',
            'Ticket sites, when their posters load and when you open their pages.',
          ],
        ],
      },
      {
        heading: 'How long we keep it',
        blocks: [
          'Your data is kept until you delete your account. Sessions are deleted after 90 days, notifications 90 days after their last activity, and unused photos and unfinished sign-ups within two days. The page “Deleting Your Account” lists what remains afterwards.',
          'If a suspended account is deleted, we keep a keyed hash of its Google id indefinitely, so that the same Google account cannot sign up again.',
        ],
      },
      {
        heading: 'Your rights',
        blocks: [
          'Under Article 11 of Türkiye’s data protection law (KVKK, no. 6698) you can ask for access to, correction of and erasure of your data, and object to its processing. Write to the address below.',
        ],
      },
    ],
  },
};
