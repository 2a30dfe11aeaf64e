import type { ProductionRow } from './types.ts';

export const STANDUP_ROWS: ProductionRow[] = [
  [
    'Cenk Uzunyol - Aidat',
    ['Cenk Uzunyol'],
    'microphone',
    'Apartman yöneticiliğinin insana öğrettiği her şey.',
  ],
  [
    'Pelin Sarıkavak - Görüldü',
    ['Pelin Sarıkavak'],
    'bubbles',
    'Aile grupları, sesli mesajlar ve yanıtsız kalan sorular.',
  ],
  ['Umut Dereotlu - Demli', ['Umut Dereotlu'], 'tea', 'Bir çay ocağında büyümenin yetmiş dakikalık özeti.'],
  [
    'Bodrum Kat Komedi Gecesi',
    ['Pelin Sarıkavak', 'Efe Kuzguncu'],
    'stool',
    'Yepyeni şakalar ilk kez seyirci karşısında deneniyor.',
  ],
  ['Efe Kuzguncu - Tebdil', ['Efe Kuzguncu'], 'disguise', 'Tek başına on iki karakter, hepsi de tanıdık.'],
  [
    'Gizem Altıparmaklı - Mesai',
    ['Gizem Altıparmaklı'],
    'hourglass',
    'E-posta olabilecek toplantılar üzerine bir gösteri.',
  ],
  [
    'Lost in Çeviri',
    ['Sam Whitlowe'],
    'bubbles',
    'Sekiz yıldır Türkçe öğrenen bir İngiliz anlatıyor. Gösteri İngilizcedir.',
    'An Englishman on eight years of learning Turkish. Performed in English.',
  ],
  [
    'Doğaçlama Ligi',
    ['Ekip Tuluat'],
    'masks',
    'İki takım yarışıyor, konuları ve kazananı seyirci belirliyor.',
  ],
  [
    'Hakan Yedikuleli - Müsait Bir Yerde',
    ['Hakan Yedikuleli'],
    'stool',
    'Toplu taşımada geçen bir ömürden notlar.',
  ],
  [
    'Aslı Çamfıstık - Üç Kedi',
    ['Aslı Çamfıstık'],
    'cat',
    'Kirayı ödeyen kişinin evde söz hakkı olmaması üzerine.',
  ],
  [
    'Onur Beşiktepe - Damat Adayı',
    ['Onur Beşiktepe'],
    'microphone',
    'Tuzlu kahveden takı törenine bir hayatta kalma rehberi.',
  ],
  [
    'Sinem Karabiberli - Ortanca',
    ['Sinem Karabiberli'],
    'crown',
    'Üç kardeşin ortancası nihayet sözü alıyor.',
  ],
];
