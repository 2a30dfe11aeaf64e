/** Titles that are in the catalogue on every day, each in the state that its key names. */
export const EXAMPLE_TITLES = {
  /** Five days from today at Zorlu PSM: Biletix 450, Biletinial 380 (sold out), Bubilet 400, Passo 520. */
  priceComparison: 'Gece Vapuru',
  /** POST /dev/advance-day adds one date. */
  newDate: 'Lodos Quartet',
  /** POST /dev/advance-day lowers the price of every date. */
  priceDrop: 'Son Perde',
  tiedPrices: 'Açık Mikrofon',
  oneOffer: 'Tek Kişilik Orkestra',
  allSoldOut: 'Kuyruklu Yıldız Korosu',
  priceUnknown: 'Gizli Bahçe Seansları',
  notYetOnSale: 'Kutup Ekspresi Orkestrası',
  cancelled: 'Fırtına Öncesi',
  postponed: 'Rötarlı Yolcu',
  /** In Ankara, under 300 TRY. */
  cheapTheatre: 'Ayazda Üç Kişi',
  /** In Ankara, over 300 TRY. */
  expensiveTheatre: 'Başkent Ekspresi',
  /** 100 characters. */
  longTitle:
    'Dünyanın Bütün Saatlerini Geri Almaya Çalışan Bir Adamın Son Derece Tuhaf ve Biraz da Hüzünlü Öyküsü',
} as const;
