import type { TranslatedDocument } from '../legalDocument.ts';

export const terms: TranslatedDocument = {
  tr: {
    title: 'Kullanım Koşulları',
    summary:
      'Fuaye, Türkiye’deki etkinlikleri ve bilet fiyatlarını bir araya getirir, buluşma düzenlemeni sağlar. Hesap açarak bu koşulları kabul edersin.',
    sections: [
      {
        heading: 'Hesabın',
        blocks: [
          'Etkinliklere hesap açmadan göz atabilirsin. Hesap açmak için 18 yaşını doldurmuş olmalısın. Hesabınla yapılanlardan sen sorumlusun; hesabını dilediğin zaman uygulamadan silebilirsin.',
        ],
      },
      {
        heading: 'Biletler ve fiyatlar',
        blocks: [
          'Fuaye bilet satmaz. Fiyatlar ve satış durumu bilet sitelerinden günde bir kez alınır; değişmiş olabilir, hizmet bedelini içermeyebilir. Geçerli fiyat bilet sitesindeki fiyattır. Satın alma, iptal ve iade seninle o site arasındadır.',
        ],
      },
      {
        heading: 'Buluşmalar',
        blocks: [
          'Buluşmaları üyeler düzenler; Fuaye üyelerin kimliğini doğrulamaz. Bir buluşmaya katılmak bilet içermez. Herkese açık yerlerde buluş ve tanımadığın kişilere para gönderme.',
        ],
      },
      {
        heading: 'Kurallar',
        blocks: [
          'Şunlara izin verilmez:',
          [
            'Taciz, tehdit ve nefret söylemi',
            'Cinsel, şiddet içeren ya da yasa dışı içerik',
            'Spam, dolandırıcılık ve karaborsa bilet satışı',
            'Başkasının kimliğine bürünmek ya da kişisel bilgilerini paylaşmak',
            'Paylaşma hakkına sahip olmadığın fotoğraf ve metinler',
          ],
        ],
      },
      {
        heading: 'İçeriğin',
        blocks: [
          'Yazdıkların ve yüklediklerin sana aittir. Bunları Fuaye’de saklamamıza ve göstermemize izin verirsin.',
        ],
      },
      {
        heading: 'Şikâyet ve askıya alma',
        blocks: [
          'Kullanıcıları engelleyebilir; kullanıcıları, buluşmaları ve mesajları şikâyet edebilirsin. Üç farklı kişinin şikâyet ettiği içerik incelenene kadar gizlenir. Moderatörler kurallara aykırı içeriği gizleyebilir ve hesabı askıya alabilir. Gerekçeyi uygulamada görür, aşağıdaki adrese yazarak itiraz edebilirsin.',
        ],
      },
      {
        heading: 'Sorumluluk ve uygulanacak hukuk',
        blocks: [
          'Hizmet ücretsizdir; kesintisiz ya da hatasız olacağı garanti edilmez. Bu koşullara Türk hukuku uygulanır. Tüketici olarak yasal hakların saklıdır.',
        ],
      },
    ],
  },
  en: {
    title: 'Terms of Use',
    summary:
      'Fuaye gathers events and ticket prices in Türkiye and lets you organise meetups. By creating an account you accept these terms.',
    sections: [
      {
        heading: 'Your account',
        blocks: [
          'You can browse events without an account. To create one you must be at least 18. You are responsible for what is done with your account, and you can delete it in the app at any time.',
        ],
      },
      {
        heading: 'Tickets and prices',
        blocks: [
          'Fuaye sells no tickets. Prices and availability are read from ticket sites once a day; they may have changed and may not include a service fee. The price on the ticket site is the one that counts. Purchases, cancellations and refunds are between you and that site.',
        ],
      },
      {
        heading: 'Meetups',
        blocks: [
          'Meetups are organised by members, whose identity Fuaye does not verify. Joining a meetup includes no ticket. Meet in public places and send no money to people you do not know.',
        ],
      },
      {
        heading: 'Rules',
        blocks: [
          'The following are not allowed:',
          [
            'Harassment, threats and hate speech',
            'Sexual, violent or illegal content',
            'Spam, fraud and ticket touting',
            'Impersonating someone or sharing their personal details',
            'Photos and text that you have no right to share',
          ],
        ],
      },
      {
        heading: 'Your content',
        blocks: ['What you write and upload stays yours. You allow us to store it and show it in Fuaye.'],
      },
      {
        heading: 'Reports and suspension',
        blocks: [
          'You can block users, and report users, meetups and messages. Content reported by three different people is hidden until it is reviewed. Moderators can hide content that breaks the rules and suspend the account. You see the reason in the app and can appeal by writing to the address below.',
        ],
      },
      {
        heading: 'Liability and governing law',
        blocks: [
          'The service is free, with no guarantee that it is uninterrupted or free of errors. Turkish law governs these terms. Your statutory rights as a consumer are unaffected.',
        ],
      },
    ],
  },
};
