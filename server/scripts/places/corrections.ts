// The coordinates in this file are model-labelled, to three decimals (about 100 m).

/** Provinces whose capital has another name. */
export const CAPITAL_NAMES: Record<string, string> = {
  Hatay: 'Antakya',
  Kocaeli: 'İzmit',
  Sakarya: 'Adapazarı',
};

/** GeoNames puts İstanbul in the old city, from where a map of the city misses the Asian side. */
export const CITY_CENTRES: Record<number, [lat: number, lng: number]> = { 34: [41.03, 28.985] };

/** Town centres, by city id, of urban districts that the sources omit or place kilometres away. */
// prettier-ignore
export const DISTRICT_CENTRES: Record<number, Record<string, [lat: number, lng: number]>> = {
  1: { Çukurova: [37.05, 35.28] },
  6: {
    Altındağ: [39.942, 32.86], Kahramankazan: [40.206, 32.683], Keçiören: [39.98, 32.865],
    Sincan: [39.96, 32.58], Yenimahalle: [39.968, 32.81],
  },
  31: { Defne: [36.19, 36.145] },
  33: { Akdeniz: [36.803, 34.635], Toroslar: [36.825, 34.615], Yenişehir: [36.785, 34.585] },
  34: {
    Arnavutköy: [41.185, 28.74], Avcılar: [40.98, 28.72], Bakırköy: [40.98, 28.873], Başakşehir: [41.105, 28.795],
    Beşiktaş: [41.043, 29.006], Beykoz: [41.133, 29.095], Beylikdüzü: [41.002, 28.642], Beyoğlu: [41.032, 28.976],
    Büyükçekmece: [41.021, 28.586],
    Eyüpsultan: [41.048, 28.934], Fatih: [41.016, 28.95], Gaziosmanpaşa: [41.058, 28.914],
    Kadıköy: [40.99, 29.027], Kartal: [40.889, 29.188], Küçükçekmece: [40.995, 28.775], Maltepe: [40.924, 29.131],
    Sancaktepe: [40.995, 29.23], Sarıyer: [41.167, 29.055], Tuzla: [40.817, 29.302], Ümraniye: [41.027, 29.097],
  },
  35: { Balçova: [38.39, 27.047], Karabağlar: [38.385, 27.128], Konak: [38.419, 27.129] },
  41: { Başiskele: [40.715, 29.93] },
  46: { Onikişubat: [37.585, 36.895] },
  55: { '19 Mayıs': [41.495, 36.08], Atakum: [41.33, 36.28], Canik: [41.265, 36.355] },
  59: { Ergene: [41.24, 27.73], Süleymanpaşa: [40.978, 27.512] },
  61: { Ortahisar: [41.004, 39.722] },
  63: { Eyyübiye: [37.14, 38.795] },
  65: { İpekyolu: [38.5, 43.385] },
};

/** Where people go out and meet. Many are informal names that the official list lacks. */
// prettier-ignore
export const WELL_KNOWN_QUARTERS: [cityId: number, district: string, name: string, lat: number, lng: number][] = [
  [34, 'Kadıköy', 'Moda', 40.982, 29.026], [34, 'Kadıköy', 'Yeldeğirmeni', 40.996, 29.028],
  [34, 'Kadıköy', 'Fenerbahçe', 40.971, 29.041], [34, 'Kadıköy', 'Caddebostan', 40.967, 29.062],
  [34, 'Kadıköy', 'Göztepe', 40.979, 29.066], [34, 'Kadıköy', 'Suadiye', 40.96, 29.082],
  [34, 'Kadıköy', 'Bostancı', 40.956, 29.096], [34, 'Kadıköy', 'Kozyatağı', 40.974, 29.095],
  [34, 'Üsküdar', 'Kuzguncuk', 41.036, 29.031], [34, 'Üsküdar', 'Altunizade', 41.022, 29.044],
  [34, 'Üsküdar', 'Çengelköy', 41.051, 29.054], [34, 'Beykoz', 'Kanlıca', 41.1, 29.067],
  [34, 'Beyoğlu', 'Taksim', 41.037, 28.985], [34, 'Beyoğlu', 'Cihangir', 41.031, 28.984],
  [34, 'Beyoğlu', 'Galata', 41.026, 28.974], [34, 'Beyoğlu', 'Karaköy', 41.023, 28.976],
  [34, 'Beyoğlu', 'Sütlüce', 41.049, 28.943], [34, 'Şişli', 'Harbiye', 41.046, 28.988],
  [34, 'Şişli', 'Nişantaşı', 41.052, 28.992], [34, 'Şişli', 'Maçka', 41.044, 28.995],
  [34, 'Şişli', 'Bomonti', 41.058, 28.98], [34, 'Şişli', 'Mecidiyeköy', 41.067, 28.997],
  [34, 'Beşiktaş', 'Ortaköy', 41.048, 29.026], [34, 'Beşiktaş', 'Kuruçeşme', 41.06, 29.035],
  [34, 'Beşiktaş', 'Bebek', 41.077, 29.043], [34, 'Beşiktaş', 'Levent', 41.08, 29.015],
  [34, 'Beşiktaş', 'Etiler', 41.084, 29.032], [34, 'Beşiktaş', 'Zincirlikuyu', 41.068, 29.013],
  [34, 'Sarıyer', 'Maslak', 41.111, 29.021], [34, 'Sarıyer', 'Emirgan', 41.104, 29.054],
  [34, 'Sarıyer', 'Tarabya', 41.138, 29.054], [34, 'Sarıyer', 'Kilyos', 41.247, 29.027],
  [34, 'Fatih', 'Sultanahmet', 41.006, 28.977], [34, 'Fatih', 'Eminönü', 41.017, 28.971],
  [34, 'Fatih', 'Balat', 41.031, 28.947], [34, 'Fatih', 'Yenikapı', 41.004, 28.952],
  [34, 'Bakırköy', 'Ataköy', 40.98, 28.852], [34, 'Bakırköy', 'Yeşilköy', 40.961, 28.825],
  [34, 'Bakırköy', 'Florya', 40.975, 28.79], [34, 'Adalar', 'Büyükada', 40.874, 29.128],
  [34, 'Adalar', 'Heybeliada', 40.877, 29.099], [34, 'Tuzla', 'Tepeören', 40.905, 29.39],
  [6, 'Çankaya', 'Kızılay', 39.921, 32.854], [6, 'Çankaya', 'Tunalı', 39.906, 32.861],
  [6, 'Çankaya', 'Bahçelievler', 39.923, 32.824], [6, 'Çankaya', 'Söğütözü', 39.913, 32.8],
  [6, 'Çankaya', 'Bilkent', 39.873, 32.752], [6, 'Çankaya', 'Çayyolu', 39.88, 32.69],
  [6, 'Çankaya', 'Oran', 39.848, 32.836], [6, 'Altındağ', 'Ulus', 39.942, 32.855],
  [6, 'Altındağ', 'Hamamönü', 39.933, 32.866], [35, 'Konak', 'Alsancak', 38.437, 27.143],
  [35, 'Konak', 'Kemeraltı', 38.418, 27.133], [35, 'Konak', 'Göztepe', 38.398, 27.088],
  [35, 'Karşıyaka', 'Bostanlı', 38.457, 27.097], [35, 'Çeşme', 'Alaçatı', 38.282, 26.375],
  [7, 'Muratpaşa', 'Kaleiçi', 36.884, 30.707], [7, 'Muratpaşa', 'Lara', 36.853, 30.78],
];
