const ASCII_REPLACEMENTS: Record<string, string> = {
  '×': 'x',
  '·': '-',
  '•': '-',
  '−': '-',
  '–': '-',
  '—': '-',
  '⁄': '/',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '←': '<-',
  '→': '->',
  ß: 'ss',
  æ: 'ae',
  Æ: 'AE',
  œ: 'oe',
  Œ: 'OE',
  đ: 'd',
  Đ: 'D',
  ı: 'i',
  ł: 'l',
  Ł: 'L',
  ø: 'o',
  Ø: 'O',
  '€': 'EUR',
  '£': 'GBP',
  '¥': 'Y',
  '฿': 'THB',
  '₦': 'NGN',
  '₩': 'KRW',
  '₫': 'VND',
  '₱': 'PHP',
  '₹': 'Rs',
  '₺': 'TL',
};

const DIGIT_BEFORE_FRACTION = /(\d)([¼-¾⅐-⅞])/gu;
const MARK_OR_FORMAT = /[\p{M}\p{Cf}]/gu;
const PICTOGRAPH = /[\p{Extended_Pictographic}\p{Emoji_Modifier}\p{Regional_Indicator}]/u;
const SPACE_OR_CONTROL = /[\s\p{Cc}]/u;

function replaceCharacter(character: string): string {
  if (SPACE_OR_CONTROL.test(character)) {
    return ' ';
  }
  return ASCII_REPLACEMENTS[character] ?? (PICTOGRAPH.test(character) ? '' : '?');
}

/**
 * Returns `text` with only line feeds and the characters 0x20 to 0x7E. Printers agree on no other
 * character, and run the bytes below 0x20 as commands.
 */
export function toPrintableText(text: string): string {
  return text
    .replace(DIGIT_BEFORE_FRACTION, '$1 $2')
    .normalize('NFKD')
    .replace(MARK_OR_FORMAT, '')
    .replace(/[^\n -~]/gu, replaceCharacter);
}
