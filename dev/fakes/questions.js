/**
 * Builds an escalated question as the server lists it, open unless `fields` say otherwise.
 * @param {{ installId: string, deviceId: string, stepId: string, text: string,
 *   createdAt: string }} fields
 */
export function buildQuestion(fields) {
  return {
    id: globalThis.crypto.randomUUID(),
    kind: 'question',
    answer: null,
    citations: [],
    escalated: true,
    status: 'open',
    reply: null,
    repliedAt: null,
    ...fields,
  };
}
