/** Whether the install team has yet to answer a "Can't install this device" for `deviceId`. */
export function isRemovalRequested(questions, deviceId) {
  return questions.some(
    (question) =>
      question.kind === 'cannot_install' &&
      question.deviceId === deviceId &&
      question.status !== 'replied',
  );
}
