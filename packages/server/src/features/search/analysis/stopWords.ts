/** What follows one of these describes a product without naming its type: "desk with hutch". */
const PREPOSITIONS = new Set(
  'with for by in on of to from that для под на с'.split(' '),
);

const STOP_WORDS = new Set([
  ...PREPOSITIONS,
  ...'a an and the have has is are и'.split(' '),
  ...'ба болон нь зориулсан зориулалттай zoriulsan bolon'.split(' '),
  ...'үнэ авах авна зарна байна уу үү une avah avna zarna baina'.split(' '),
  ...'байгаа хэд авъя авмаар baigaa bgaa bga bna bnu hed avya avmaar'.split(
    ' ',
  ),
  // Case endings that follow a hyphen: LG-ийн.
  ...'ийн ын ний ны гийн ийг ыг тай тэй той iin nii giin tai tei toi'.split(
    ' ',
  ),
]);

/** These are stop words only after another one, as in "baina uu". Elsewhere they may be a prefix or a part of a model code. */
const QUESTION_PARTICLES = new Set('юу вэ бэ uu vv yu yuu ve we be'.split(' '));

export function isPreposition(word: string): boolean {
  return PREPOSITIONS.has(word);
}

export function isStopWord(word: string, previousWord = ''): boolean {
  return (
    STOP_WORDS.has(word) ||
    (QUESTION_PARTICLES.has(word) && STOP_WORDS.has(previousWord))
  );
}
