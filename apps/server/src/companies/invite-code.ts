import { randomInt } from 'node:crypto';

// Without 0, 1, I, L and O, which are misread when a code is passed on by voice or on paper.
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export const newInviteCode = (length = 10) =>
  Array.from({ length }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');

/** Takes a pasted link too. */
export const readInviteCode = (typed: string) =>
  (/[?&]code=(\w+)/.exec(typed)?.[1] ?? typed)
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^A-Z\d]/g, '');
