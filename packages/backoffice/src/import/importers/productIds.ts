function removeLeadingZeros(id: string): string {
  return id.replace(/^0+(?=\d+$)/, '');
}

/** Returns a function that explains an unknown id, if a spreadsheet made it from one of `storedIds`. */
export function createLostZerosDetector(
  storedIds: Iterable<string>,
): (unknownId: string) => string | undefined {
  const paddedIds = new Map(
    [...storedIds]
      .filter(id => id.startsWith('0'))
      .map(id => [removeLeadingZeros(id), id]),
  );
  return unknownId => {
    const paddedId = paddedIds.get(unknownId);
    return (
      paddedId &&
      `"${unknownId}" looks like product "${paddedId}" without its leading zeros; format the column as Text`
    );
  };
}
