import { NAME_SUFFIX_PATTERN } from '../text/name-suffix';

const SURNAME_PARTICLE_PATTERN = /^(al|bin|da|de|del|della|der|di|du|el|la|le|van|von)$/i;
const SUFFIX_PATTERN = new RegExp(`,? ${NAME_SUFFIX_PATTERN.source}$`, 'i');
const FINAL_PARENTHESES_PATTERN = / \([^()]*\)$/;

/** "Ursula K. Le Guin" gives "Le Guin". */
export function getSurname(author: string): string {
  return splitName(author).surname;
}

/** "Henry David Thoreau" gives "H. D. Thoreau". */
export function abbreviateAuthor(author: string): string {
  const { givenNames, surname } = splitName(author);
  return [...givenNames.map(abbreviateGivenName), surname].join(' ');
}

/** Keeps initials such as "J.R.R.", and a name in a script that has no capital letters. */
function abbreviateGivenName(name: string): string {
  const initial = name.charAt(0);
  return name.endsWith('.') || initial === initial.toLowerCase() ? name : `${initial}.`;
}

function splitName(author: string): { givenNames: string[]; surname: string } {
  const words = author
    .replace(FINAL_PARENTHESES_PATTERN, '')
    .replace(SUFFIX_PATTERN, '')
    .split(' ');
  const surnameIndex = words.findIndex(
    (word, index) =>
      index === words.length - 1 || (index > 0 && SURNAME_PARTICLE_PATTERN.test(word)),
  );
  return { givenNames: words.slice(0, surnameIndex), surname: words.slice(surnameIndex).join(' ') };
}
