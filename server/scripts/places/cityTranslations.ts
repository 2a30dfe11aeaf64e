import type { LocalizedText } from '../../src/vocabulary.ts';

// Model-labelled: GeoNames lists alternate names without their language.
// prettier-ignore
const RUSSIAN_NAMES: Record<string, string> = {
  Adana: 'Адана', Adıyaman: 'Адыяман', Afyonkarahisar: 'Афьонкарахисар', Ağrı: 'Агры', Aksaray: 'Аксарай',
  Amasya: 'Амасья', Ankara: 'Анкара', Antalya: 'Анталья', Ardahan: 'Ардахан', Artvin: 'Артвин',
  Aydın: 'Айдын', Balıkesir: 'Балыкесир', Bartın: 'Бартын', Batman: 'Батман', Bayburt: 'Байбурт',
  Bilecik: 'Биледжик', Bingöl: 'Бингёль', Bitlis: 'Битлис', Bolu: 'Болу', Burdur: 'Бурдур',
  Bursa: 'Бурса', Çanakkale: 'Чанаккале', Çankırı: 'Чанкыры', Çorum: 'Чорум', Denizli: 'Денизли',
  Diyarbakır: 'Диярбакыр', Düzce: 'Дюздже', Edirne: 'Эдирне', Elazığ: 'Элязыг', Erzincan: 'Эрзинджан',
  Erzurum: 'Эрзурум', Eskişehir: 'Эскишехир', Gaziantep: 'Газиантеп', Giresun: 'Гиресун',
  Gümüşhane: 'Гюмюшхане', Hakkari: 'Хаккяри', Hatay: 'Хатай', Iğdır: 'Ыгдыр', Isparta: 'Ыспарта',
  İstanbul: 'Стамбул', İzmir: 'Измир', Kahramanmaraş: 'Кахраманмараш', Karabük: 'Карабюк',
  Karaman: 'Караман', Kars: 'Карс', Kastamonu: 'Кастамону', Kayseri: 'Кайсери', Kırıkkale: 'Кырыккале',
  Kırklareli: 'Кыркларели', Kırşehir: 'Кыршехир', Kilis: 'Килис', Kocaeli: 'Коджаэли', Konya: 'Конья',
  Kütahya: 'Кютахья', Malatya: 'Малатья', Manisa: 'Маниса', Mardin: 'Мардин', Mersin: 'Мерсин',
  Muğla: 'Мугла', Muş: 'Муш', Nevşehir: 'Невшехир', Niğde: 'Нигде', Ordu: 'Орду', Osmaniye: 'Османие',
  Rize: 'Ризе', Sakarya: 'Сакарья', Samsun: 'Самсун', Siirt: 'Сиирт', Sinop: 'Синоп', Sivas: 'Сивас',
  Şanlıurfa: 'Шанлыурфа', Şırnak: 'Ширнак', Tekirdağ: 'Текирдаг', Tokat: 'Токат', Trabzon: 'Трабзон',
  Tunceli: 'Тунджели', Uşak: 'Ушак', Van: 'Ван', Yalova: 'Ялова', Yozgat: 'Йозгат', Zonguldak: 'Зонгулдак',
};

/** Only where the usual name differs from the Turkish one. */
const LATIN_SCRIPT_NAMES: Record<string, LocalizedText> = {
  İstanbul: { de: 'Istanbul', fr: 'Istanbul', es: 'Estambul' },
  İzmir: { de: 'Izmir', fr: 'Izmir', es: 'Esmirna' },
  Trabzon: { es: 'Trebisonda' },
};

export function getCityTranslations(cityName: string): LocalizedText {
  const ru = RUSSIAN_NAMES[cityName];
  if (!ru) throw new Error(`RUSSIAN_NAMES has no entry for cityName (${cityName})`);
  return { ...LATIN_SCRIPT_NAMES[cityName], ru };
}
