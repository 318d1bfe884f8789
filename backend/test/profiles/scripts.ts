/** One character each, as people see it, in the ways that a count can go wrong. */
export const CHARACTERS = {
  'joined emoji': '👨‍👩‍👧‍👦',
  'combining accents': 'e\u0323\u0301',
  Arabic: 'بَ',
  Hindi: 'कि',
  Chinese: '𠮷',
};

export const HOSTILE = '<img src=x onerror=alert(1)> {"$ne":null} $hobbies {#label}';
