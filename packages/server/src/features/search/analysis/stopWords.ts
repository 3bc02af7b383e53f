/** What follows one of these describes a product without naming its type: "desk with hutch". */
const PREPOSITIONS = new Set(
  'with for by in on of to from that для под на с'.split(' '),
);

const STOP_WORDS = new Set([
  ...PREPOSITIONS,
  ...'a an and the have has is are и'.split(' '),
  ...'ба болон нь зориулсан зориулалттай zoriulsan bolon'.split(' '),
  ...'үнэ авах авна зарна байна уу үү une avah avna zarna baina'.split(' '),
  // Case endings that follow a hyphen: LG-ийн.
  ...'ийн ын ний ны гийн ийг ыг тай тэй той iin nii giin tai tei toi'.split(
    ' ',
  ),
]);

export function isPreposition(word: string): boolean {
  return PREPOSITIONS.has(word);
}

export function isStopWord(word: string): boolean {
  return STOP_WORDS.has(word);
}
