import { describe, expect, it } from 'vitest';
import { splitTitleNotice } from '../../src/ingestion/sources/listing/titleNotice.ts';
import { refineCategory } from '../../src/ingestion/sources/parsing/category.ts';
import { findCityId } from '../../src/ingestion/sources/parsing/city.ts';
import { currencySchema, liraPriceSchema } from '../../src/ingestion/sources/parsing/money.ts';
import { cleanLine, convertHtmlToText } from '../../src/ingestion/sources/parsing/text.ts';
import { convertTurkishDateToIso, isoTimeSchema } from '../../src/ingestion/sources/parsing/time.ts';
import { NOW, STARTS_AT } from './support/crawlSite.ts';

describe('liraPriceSchema', () => {
  it.each([
    ['1.250,00 TL', 125000],
    ['900 TL', 90000],
    ['₺1.450,00', 145000],
    ['1450,00', 145000],
    ['1450.00', 145000],
    ['1,450.50', 145050],
    ['1.250', 125000],
    ['1\u00A0250,5 ₺', 125050],
    [1018.8, 101880],
  ])('reads %j as %i kuruş', (amount, expected) => {
    expect(liraPriceSchema.parse(amount)).toBe(expected);
  });

  it.each([0, 1, 1.09, 99999, -50, 1e300, null, '', '1,250', '€40', '100-200 TL', 'Ücretsiz'])(
    'reads %j as no price',
    (amount) => {
      expect(liraPriceSchema.parse(amount)).toBeUndefined();
    },
  );
});

describe('currencySchema', () => {
  it.each([
    ['try', 'TRY'],
    [' TL ', 'TRY'],
    ['₺', 'TRY'],
    [null, 'TRY'],
    ['eur', 'EUR'],
  ])('reads %j as %s', (code, expected) => {
    expect(currencySchema.parse(code)).toBe(expected);
  });
});

describe('isoTimeSchema', () => {
  it.each([
    '2026-11-27T18:00:00Z',
    '2026-11-27T18:00:00+00:00',
    '2026-11-27T21:00:00+03:00',
    '2026-11-27T21:00:00',
    '2026-11-27T21:00',
    '2026-11-27 21:00:00',
    '2026-11-27T21:00+03:00',
    ' 2026-11-27T21:00:00.0000000+0300 ',
  ])('reads %j', (text) => {
    expect(isoTimeSchema.parse(text)).toEqual(STARTS_AT);
  });

  it.each(['2026-02-29T20:00:00', '2026-11-27T25:00:00', '0001-01-01T00:00:00', '2026-11-27', '01/02/2027'])(
    'rejects %j',
    (text) => {
      expect(isoTimeSchema.safeParse(text).success).toBe(false);
    },
  );
});

describe('convertTurkishDateToIso', () => {
  it.each([
    ['27 Kasım Cuma', '2026-11-27T20:00'],
    ['9 OCAK CUMARTESİ', '2027-01-09T20:00'],
    ['27 Kasım Cumartesi', '2027-11-27T20:00'],
    ['30 Eylül Çarşamba', '2026-09-30T20:00'],
    ['4 Şubat 2028', '2028-02-04T20:00'],
    ['4 Şubat', '2027-02-04T20:00'],
    ['Yarın', undefined],
  ])('converts %s to %s', (dateText, expected) => {
    expect(convertTurkishDateToIso(dateText, '20:00', NOW)).toBe(expected);
  });
});

describe('text', () => {
  it('converts HTML to paragraphs without scripts or entities', () => {
    const html =
      '<p>Bir<br>iki\r\n&uuml;&ccedil;</p><script>x()</script><p>&nbsp;</p><ul><li>A</li><li>B</li></ul>';
    expect(convertHtmlToText(html)).toBe('Bir\niki üç\n\nA\nB');
  });

  it('keeps the line breaks of plain text', () => {
    expect(convertHtmlToText('Bir\r\nİki')).toBe('Bir\nİki');
  });

  it('removes NUL and lone surrogates but keeps emoji', () => {
    expect(cleanLine(' Gece\u0000 \uD83DVapuru 🎻\r\n')).toBe('Gece Vapuru 🎻');
  });

  it('removes the combining dot that a site left on a lower-cased İ', () => {
    expect(cleanLine('İki\u0307 Şehi\u0307r')).toBe('İki Şehir');
  });
});

describe('refineCategory', () => {
  it.each([
    ['concert', 'Liman Caz Festivali', 'festival'],
    ['concert', 'Gece Vapuru Müzikali', 'theatre'],
    ['concert', 'Kıyı - Müzikli Çocuk Oyunu', 'theatre'],
    ['concert', 'Gece Vapuru Müzikali Konseri', 'concert'],
    ['concert', 'Seramik Atölyesi Yaş Grubu: 4-6', 'unlisted'],
    ['concert', 'Ritim Atölyesi Konseri', 'concert'],
    ['theatre', 'Kıyı (Hareket Atölyesi)', 'theatre'],
    ['theatre', 'Mizah Atölyesi Stand Up Gecesi', 'standup'],
    ['theatre', 'Son Konser', 'theatre'],
    ['festival', 'Stand Up Günleri', 'festival'],
    [null, 'Ada Tan Konseri', null],
  ] as const)('files the %s listing %j under %s', (category, title, expected) => {
    expect(refineCategory(category, title)).toBe(expected);
  });
});

describe('findCityId', () => {
  it.each([
    ['ISTANBUL', 34],
    ['ıstanbul anadolu', 34],
    ['IĞDIR', 76],
    ['Elazığ ', 23],
    ['Afyon', 3],
    ['Bakü', undefined],
  ])('maps %j to %s', (name, expected) => {
    expect(findCityId(name)).toBe(expected);
  });
});

describe('splitTitleNotice', () => {
  it.each([
    ['Kıyı (İPTAL)', { title: 'Kıyı', saleState: 'cancelled' }],
    ['İptal Edildi: Kıyı', { title: 'Kıyı', saleState: 'cancelled' }],
    ['Kıyı - Ada Tan - ERTELENDİ', { title: 'Kıyı - Ada Tan', saleState: 'postponed' }],
    ['İptal', { title: 'İptal' }],
    ['Düğün İptal', { title: 'Düğün İptal' }],
    ['Kıyı | Ankara', { title: 'Kıyı | Ankara' }],
  ])('splits %s', (title, expected) => {
    expect(splitTitleNotice(title)).toEqual(expected);
  });
});
