import { formatPlain } from './format';
import { clamp, roundTo } from './numbers';

export interface NumberRange {
  min: number;
  max: number;
  decimals: number;
}

/** A value, a message, or both when the value had to be changed to fit. */
export interface Reading {
  value?: number;
  problem?: string;
}

// Full-width, Arabic-Indic and Persian digits, which some keypads type. Each run starts at a multiple of 16.
const OTHER_DIGITS = /[０-９٠-٩۰-۹]/g;
const PLAIN = /^(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?$/i;
const COMMA_OR_THOUSANDS = /^[1-9]\d{0,2},\d{3}$/;
const GROUPED = /^[1-9]\d{0,2}([,.' ])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d*)?$/;

function tidy(text: string): string {
  return text
    .replace(/[\u200b-\u200f\u2060]/g, '')
    .replace(OTHER_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[−–—‐‑－]/g, '-')
    .replace(/[．٫]/g, '.')
    .replace(/’/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
}

function readMagnitude(digits: string, isWhole: boolean): Reading {
  if (COMMA_OR_THOUSANDS.test(digits)) {
    const thousands = digits.replace(',', '');
    if (isWhole) return { value: Number(thousands) };
    return {
      problem: `“${digits}” could mean ${thousands} or ${Number(digits.replace(',', '.'))}. Type one of those.`,
    };
  }
  if (PLAIN.test(digits)) return { value: Number(digits.replace(',', '.')) };
  const separator = GROUPED.exec(digits)?.[1];
  if (separator) return { value: Number(digits.split(separator).join('').replace(',', '.')) };
  return { problem: 'That is not a number.' };
}

export function fitToRange(value: number, { min, max, decimals }: NumberRange): number {
  return roundTo(clamp(value, min, max), decimals);
}

/** Reads text as people type it, and fits it to the range. */
export function readTypedNumber(text: string, range: NumberRange): Reading {
  const tidied = tidy(text);
  if (tidied === '') return { problem: 'Type a number.' };

  const isPercent = range.max <= 1 && tidied.endsWith('%');
  const digits = (isPercent ? tidied.slice(0, -1).trim() : tidied).replace(/^[+-] ?/, '');
  const magnitude = readMagnitude(digits, range.decimals === 0);
  if (magnitude.value === undefined) return magnitude;

  const typed = (tidied.startsWith('-') ? -magnitude.value : magnitude.value) / (isPercent ? 100 : 1);
  const value = fitToRange(typed, range);
  if (typed < range.min || typed > range.max) {
    const limits = `${formatPlain(range.min)} to ${formatPlain(range.max)}`;
    return { value, problem: `The range is ${limits}, so this is set to ${formatPlain(value)}.` };
  }
  return value === typed ? { value } : { value, problem: `Rounded to ${formatPlain(value)}.` };
}
