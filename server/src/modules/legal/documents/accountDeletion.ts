import type { TranslatedDocument } from '../legalDocument.ts';

export const accountDeletion: TranslatedDocument = {
  tr: {
    title: 'Hesabını Silme',
    summary: 'Hesabını dilediğin zaman silebilirsin. Silme hemen gerçekleşir ve geri alınamaz.',
    sections: [
      {
        heading: 'Nasıl silinir',
        blocks: [
          'Uygulamada Profil → Ayarlar → Hesabı sil adımlarını izle, onay sözcüğünü yaz ve düğmeye dokun. Hesabın askıya alındıysa aynı düğme, gerekçeyi gösteren ekrandadır.',
          'Uygulamayı kaldırdıysan yeniden kurup aynı Google hesabıyla giriş yap. Bunu yapamıyorsan aşağıdaki adrese yaz.',
        ],
      },
      {
        heading: 'Silinenler',
        blocks: [
          [
            'Profilin, Google kimlik numaran ve yüklediğin tüm fotoğraflar',
            'Oturumların ve bildirim anahtarların',
            'Favorilerin, takiplerin, engellemelerin ve bildirimlerin',
            'Buluşmalara katılımların',
          ],
          'Düzenlediğin yaklaşan buluşmalar iptal edilir ve katılımcılara haber verilir.',
        ],
      },
      {
        heading: 'Kalanlar',
        blocks: [
          [
            'Mesajların “Silinmiş kullanıcı” adıyla sohbetlerde kalır. Silme ekranındaki kutuyu işaretlersen metinleri de silinir; önerdiğin buluşma noktalarından yalnızca haritadaki işaret kalır.',
            'Düzenlediğin buluşmaların başlığı, açıklaması, yeri ve zamanı; adın ve fotoğrafın olmadan.',
            'Şikâyet ve moderasyon kayıtları; adın, Google kimlik numaran, şikâyet notları ve askıya alma gerekçesi olmadan. Gizlenmiş içerik gizli kalır.',
            'Hesabın askıya alınmışsa Google kimlik numaranın gizli anahtarla üretilmiş özeti (hash). Bu durumda aynı Google hesabıyla yeniden kaydolamazsın.',
          ],
          'Bunun dışında, yeniden giriş yaparsan boş bir hesap açılır.',
        ],
      },
    ],
  },
  en: {
    title: 'Deleting Your Account',
    summary: 'You can delete your account at any time. Deletion is immediate and cannot be undone.',
    sections: [
      {
        heading: 'How to delete it',
        blocks: [
          'In the app, go to Profile → Settings → Delete account, type the confirmation word and tap the button. If your account is suspended, the same button is on the screen that shows the reason.',
          'If you removed the app, install it again and sign in with the same Google account. If you cannot, write to the address below.',
        ],
      },
      {
        heading: 'What is deleted',
        blocks: [
          [
            'Your profile, your Google id and every photo you uploaded',
            'Your sessions and push tokens',
            'Your favourites, follows, blocks and notifications',
            'Your attendance at meetups',
          ],
          'Upcoming meetups that you host are cancelled, and their attendees are notified.',
        ],
      },
      {
        heading: 'What remains',
        blocks: [
          [
            'Your messages stay in their chats under “Deleted user”. If you tick the box on the deletion screen, their text is erased too, and only the map pin remains of a meeting point that you suggested.',
            'The title, description, place and time of meetups that you hosted, without your name and photos.',
            'Report and moderation records, without your name, your Google id, the reports’ notes and any suspension reason. Hidden content stays hidden.',
            'If your account is suspended, a keyed hash of your Google id. The same Google account then cannot sign up again.',
          ],
          'Otherwise, signing in again starts an empty account.',
        ],
      },
    ],
  },
};
