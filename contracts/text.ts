import Joi from 'joi';
import { countGraphemes } from 'unicode-segmenter/grapheme';

/** Room for the longest joined emoji in every position, but not for endless stacked accents. */
const CODE_UNITS_PER_CHARACTER = 16;

const LINE_BREAKS = /\r\n?|[\u0085\u2028\u2029]/g;
const CONTROLS_AND_OVERRIDES = /(?![\n\t])\p{Cc}|\p{Cs}|[\u202A-\u202E\u2066-\u2069\uFEFF]/gu;
const VISIBLE = /[^\s\p{Default_Ignorable_Code_Point}\u2800]/u;

/** Text as it is stored: trimmed, normalised, without control characters, and otherwise as typed. */
export function cleanText(typed: string): string {
  const text = typed.replace(LINE_BREAKS, '\n').replace(CONTROLS_AND_OVERRIDES, '').normalize('NFC').trim();
  return VISIBLE.test(text) ? text : '';
}

/** `cleanText` for names and titles, where any run of white space is one space. */
export function cleanLine(typed: string): string {
  return cleanText(typed).replace(/\s+/g, ' ');
}

/** Characters as people see them: a joined emoji or an accented letter is one. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

interface TextRule {
  max: number;
  /** Zero allows blank text. */
  min?: number;
  multiline?: boolean;
}

/** The one rule for members' text. It yields the cleaned text; give it a `.label()` for its messages. */
export function textSchema({ max, min = 1, multiline = false }: TextRule): Joi.StringSchema {
  const clean = multiline ? cleanText : cleanLine;
  return Joi.string()
    .min(0)
    .custom((typed: string, helpers) => {
      const text = clean(typed);
      if (text.length > max * CODE_UNITS_PER_CHARACTER) return helpers.error('text.huge', { max });
      const length = countCharacters(text);
      if (length > max) return helpers.error('text.long', { max, over: length - max });
      if (length < min) return helpers.error(length === 0 ? 'text.blank' : 'text.short', { min });
      return text;
    })
    .messages({
      'text.huge': '{#label} is far too long. The limit is {#max} characters.',
      'text.long': '{#label} is {#over} over the limit of {#max} characters.',
      'text.short': '{#label} needs at least {#min} characters.',
      'text.blank': "{#label} can't be blank.",
    });
}

export const idSchema: Joi.StringSchema = Joi.string()
  .lowercase()
  .guid()
  .messages({ 'string.guid': '{#label} is not a valid id.' });
