/** Yields the chunks of one JSON object that has the fields of `records`, then `rides` as an array. */
export async function* serializeMemberExport({ records, rides }) {
  yield '{\n';
  for (const [name, value] of Object.entries(records)) yield `"${name}": ${JSON.stringify(value)},\n`;
  yield '"rides": [';
  let separator = '\n';
  for await (const ride of rides) {
    yield separator + JSON.stringify(ride);
    separator = ',\n';
  }
  yield '\n]\n}\n';
}
